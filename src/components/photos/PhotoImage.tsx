import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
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
  /** Takes its height from the photo's aspect ratio instead of cropping it. */
  isUncropped?: boolean;
  /** Must give the image its width, and its height unless `isUncropped` is set. */
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({content, isUncropped, style}: PhotoImageProps): ReactNode {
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
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    if (uri && isUncropped) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri, isUncropped]);
  const placeholder = stored.isError ? (
    <Icon name="image-off-outline" size={sizes.barIcon} color="muted" />
  ) : (
    <Spinner />
  );
  return (
    <View style={[styles.frame, isUncropped && {aspectRatio}, style]}>
      {uri ? (
        <Image
          accessibilityLabel={t('media.photo')}
          source={{uri}}
          resizeMode={isUncropped ? 'contain' : 'cover'}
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
