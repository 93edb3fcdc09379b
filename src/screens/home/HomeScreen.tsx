import type {ReactNode} from 'react';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {ModuleTiles} from './ModuleTiles';

export function HomeScreen(): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  return (
    <Screen title={t('core.appName')} background="page">
      <Strip>
        <StripItem icon="domain" label={company.name} />
      </Strip>
      <ScrollBody>
        <ModuleTiles />
      </ScrollBody>
    </Screen>
  );
}
