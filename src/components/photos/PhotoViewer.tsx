import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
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

export function PhotoViewer({title, contents, onClose, onRemove}: PhotoViewerProps): ReactNode {
  const t = useTranslate();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;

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
          ]}
        />
      }>
      {contents.map((content, index) => (
        <PhotoImage
          key={index}
          content={content}
          resizeMode="contain"
          style={[layout.block, {height}]}
        />
      ))}
    </Sheet>
  );
}
