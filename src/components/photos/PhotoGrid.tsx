import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImageFile} from '../../../domain/media/records';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {PhotoImage, type PhotoContent} from './PhotoImage';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import {PhotoViewer} from './PhotoViewer';

export interface GridPhoto {
  id: string;
  content: PhotoContent;
  caption?: string;
  onRemove?: () => unknown;
}

interface PhotoGridProps {
  photos: readonly GridPhoto[];
  /** Shows the "Add photo" tile. */
  onAdd?: (file: ImageFile) => unknown;
}

const TILE_SIZE = 104;

export function PhotoGrid({photos, onAdd}: PhotoGridProps): ReactNode {
  const t = useTranslate();
  const sourceSheet = useDisclosure();
  const [viewedPhoto, setViewedPhoto] = useState<GridPhoto>();
  return (
    <View style={[layout.gutter, styles.grid]}>
      {photos.map(photo => (
        <View key={photo.id} style={styles.cell}>
          <Touchable aria-label={t('media.viewPhoto')} onPress={() => setViewedPhoto(photo)}>
            <PhotoImage content={photo.content} style={styles.tile} />
          </Touchable>
          {photo.caption ? (
            <Text variant="caption" color="muted">
              {photo.caption}
            </Text>
          ) : null}
        </View>
      ))}
      {onAdd && (
        <Touchable onPress={sourceSheet.open} style={[styles.tile, styles.addTile]}>
          <Icon name="camera-plus-outline" size={sizes.barIcon} color="navy" />
          <Text variant="caption" color="navy" align="center">
            {t('media.addPhoto')}
          </Text>
        </Touchable>
      )}
      {onAdd && sourceSheet.isOpen && (
        <PhotoSourceSheet onPick={onAdd} onClose={sourceSheet.close} />
      )}
      {viewedPhoto && (
        <PhotoViewer
          title={viewedPhoto.caption ?? t('media.photo')}
          contents={[viewedPhoto.content]}
          onRemove={viewedPhoto.onRemove}
          onClose={() => setViewedPhoto(undefined)}
        />
      )}
    </View>
  );
}

interface PhotoInputProps {
  files: readonly ImageFile[];
  onChange: (files: ImageFile[]) => void;
  maxCount: number;
}

/** Collects photos for a record that does not exist yet. Pass them to `useAttachPhotos` once it does. */
export function PhotoInput({files, onChange, maxCount}: PhotoInputProps): ReactNode {
  return (
    <PhotoGrid
      photos={files.map((file, index) => ({
        id: String(index),
        content: file,
        onRemove: () => onChange(files.filter(other => other !== file)),
      }))}
      onAdd={files.length < maxCount ? file => onChange([...files, file]) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm},
  cell: {width: TILE_SIZE, gap: 2},
  tile: {width: TILE_SIZE, height: TILE_SIZE, borderWidth: 1, borderColor: colors.stripRule},
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderStyle: 'dashed',
    borderColor: colors.navy,
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
});
