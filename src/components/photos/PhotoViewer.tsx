import {useState, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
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

const WINDOW_HEIGHT_SHARE = 0.6;
/** Makes the print of a bank slip legible. */
const ZOOMED_SIZE = {width: 900, height: 900};

export function PhotoViewer({title, contents, onClose, onRemove}: PhotoViewerProps): ReactNode {
  const t = useTranslate();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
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
      {contents.map((content, index) =>
        isZoomed ? (
          <ScrollView key={index} horizontal style={layout.block}>
            <PhotoImage content={content} resizeMode="contain" style={ZOOMED_SIZE} />
          </ScrollView>
        ) : (
          <PhotoImage
            key={index}
            content={content}
            resizeMode="contain"
            style={[layout.block, {height}]}
          />
        ),
      )}
    </Sheet>
  );
}
