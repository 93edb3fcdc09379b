import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useTranslate} from '../../locales/i18n';
import {layout} from '../base/layout';
import {ActionBar} from '../frame/ActionBar';
import {Sheet} from '../overlays/Sheet';
import {PhotoImage, type PhotoContent} from './PhotoImage';

interface PhotoViewerProps {
  title: string;
  contents: readonly PhotoContent[];
  onClose: () => void;
  onRemove?: () => unknown;
}

/** Makes the print of a bank slip legible. */
const ZOOMED_STYLE = {width: 1000};
const FITTED_STYLE = {width: '100%'} as const;

export function PhotoViewer({title, contents, onClose, onRemove}: PhotoViewerProps): ReactNode {
  const t = useTranslate();
  const [isZoomed, setIsZoomed] = useState(false);

  function removePhoto(): void {
    onClose();
    onRemove?.();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            onRemove && {label: t('media.removePhoto'), variant: 'danger', onPress: removePhoto},
            {
              label: t(isZoomed ? 'media.zoomOut' : 'media.zoomIn'),
              variant: 'outline',
              onPress: () => setIsZoomed(!isZoomed),
            },
          ]}
        />
      }>
      {contents.map((content, index) => (
        <View key={index} style={layout.block}>
          {isZoomed ? (
            <ScrollView horizontal>
              <PhotoImage content={content} isUncropped style={ZOOMED_STYLE} />
            </ScrollView>
          ) : (
            <PhotoImage content={content} isUncropped style={FITTED_STYLE} />
          )}
        </View>
      ))}
    </Sheet>
  );
}
