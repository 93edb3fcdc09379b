import type {ReactNode} from 'react';
import type {RouteRow} from '../../../domain/routes/operations';
import {Text} from '../../components/base/Text';
import {ListRow} from '../../components/blocks/ListRow';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

export function RouteListRow({row}: {row: RouteRow}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={row.name}
      facts={[row.sku, t('routes.componentCount', {count: row.componentCount})]}
      onPress={() => navigation.push('RouteDetail', {id: row.id})}>
      <Text variant="meta" color="navy" numberOfLines={2}>
        {row.stepNames.join(' › ')}
      </Text>
    </ListRow>
  );
}
