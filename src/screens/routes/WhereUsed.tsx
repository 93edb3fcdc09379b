import type {ReactNode} from 'react';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/states/EmptyState';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {RouteListRow} from './RouteListRow';
import type {RouteReply} from './types';

export function WhereUsed({detail: {product, usedIn}}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <>
      {usedIn.rows.map(row => (
        <RouteListRow key={row.id} row={row} />
      ))}
      {usedIn.rows.length === 0 && (
        <EmptyState icon="file-tree-outline" message={t('routes.notUsed')} />
      )}
      {usedIn.nextCursor && (
        <Button
          variant="link"
          label={t('core.seeAll')}
          onPress={() => navigation.push('RouteList', {component: product})}
        />
      )}
    </>
  );
}
