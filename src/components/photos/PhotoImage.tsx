import {skipToken, useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {toDataUri, type ImageFile} from '../../../domain/media/records';
import {colors, radius, sizes} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../store/connectivity';
import {Icon} from '../base/Icon';
import {Spinner} from '../base/Spinner';

/** A MediaStore key, or a file that has not been stored yet. */
export type PhotoContent = string | ImageFile;

interface PhotoImageProps {
  content: PhotoContent;
  resizeMode?: ImageResizeMode;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({content, resizeMode = 'cover', style}: PhotoImageProps): ReactNode {
  const t = useTranslate();
  const {mediaStore} = useServices();
  const stored = useQuery({
    // A static query ignores invalidation, so connectivity is part of the key to retry after a reconnect.
    queryKey: ['mediaStore.get', typeof content === 'string' ? content : null, useIsOnline()],
    queryFn: typeof content === 'string' ? () => mediaStore.get(content) : skipToken,
    staleTime: 'static',
    persister: undefined,
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[1] === content ? previous : undefined,
  });
  const uri = typeof content === 'string' ? stored.data : toDataUri(content);
  const placeholder = stored.isError ? (
    <Icon name="image-off-outline" size={sizes.barIcon} color="muted" />
  ) : (
    <Spinner />
  );
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityLabel={t('media.photo')}
          source={{uri}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.readOnly,
  },
});
