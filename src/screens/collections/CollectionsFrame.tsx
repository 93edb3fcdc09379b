import type {ReactNode} from 'react';
import {Screen, type ScreenFrameProps} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface CollectionsFrameProps extends Pick<ScreenFrameProps, 'menu' | 'background' | 'children'> {
  filter: ReactNode;
}

/** The bar and strip that the views of the Collections screen share. */
export function CollectionsFrame({
  filter,
  children,
  ...screenProps
}: CollectionsFrameProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('access.modules.collections')} {...screenProps}>
      <Strip>
        {filter}
        <StripItem
          icon="clock-alert-outline"
          label={t('collections.aging.title')}
          onPress={() => navigation.push('AgedReceivables')}
        />
      </Strip>
      {children}
    </Screen>
  );
}
