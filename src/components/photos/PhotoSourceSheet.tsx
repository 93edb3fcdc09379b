import {useEffect, useState, type ReactNode} from 'react';
import {assertImageSize, type ImageFile} from '../../../domain/media/records';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import type {PhotoSource} from '../../services/types';
import {Paragraph} from '../blocks/containers';
import {showError} from '../overlays/dialogs';
import {MenuRow} from '../overlays/MenuSheet';
import {Sheet} from '../overlays/Sheet';

interface PhotoSourceSheetProps {
  onPick: (file: ImageFile) => unknown;
  onClose: () => void;
}

/** Offers the camera and the gallery, and Settings once a permission is denied. */
export function PhotoSourceSheet({onPick, onClose}: PhotoSourceSheetProps): ReactNode {
  const t = useTranslate();
  const services = useServices();
  const [problem, setProblem] = useState<'cameraDenied' | 'galleryDenied' | 'cameraUnavailable'>();

  useEffect(() => {
    void services.photoPicker
      .isCameraDenied()
      .then(isDenied => isDenied && setProblem('cameraDenied'));
  }, [services]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await services.photoPicker.pickPhoto(source);
    if (result.status === 'picked') {
      assertImageSize(result.file);
      onClose();
      await onPick(result.file);
    } else if (result.status !== 'cancelled') {
      setProblem(result.status === 'denied' ? `${source}Denied` : 'cameraUnavailable');
    }
  }

  return (
    <Sheet title={t('media.addPhoto')} onClose={onClose}>
      {problem && <Paragraph role="alert">{t(`media.${problem}`)}</Paragraph>}
      <MenuRow
        icon="camera-outline"
        label={t('media.takePhoto')}
        onPress={() => pickPhoto('camera').catch(showError)}
      />
      <MenuRow
        icon="image-outline"
        label={t('media.chooseFromGallery')}
        onPress={() => pickPhoto('gallery').catch(showError)}
      />
      {problem && problem !== 'cameraUnavailable' && (
        <MenuRow
          icon="cog-outline"
          label={t('media.openSettings')}
          onPress={() => services.openSettings()}
          isLink
        />
      )}
    </Sheet>
  );
}
