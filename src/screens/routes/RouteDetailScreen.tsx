import type {ReactNode} from 'react';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {ProductStrip} from '../../components/frame/Strip';
import {confirmAction} from '../../components/overlays/dialogs';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {PlannedCostBand} from './PlannedCostBand';
import {RouteOverview} from './RouteOverview';
import type {RouteReply} from './types';
import {WhereUsed} from './WhereUsed';

function useRemoveMenuItem({product, version}: RouteReply): MenuItem | false {
  const t = useTranslate();
  const command = useCommand('routes.remove');

  async function removeRoute(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('routes.remove'),
      message: t('routes.removeHelp'),
      confirmLabel: t('core.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await command.run({id: product.productId, version});
    }
  }

  return (
    useAccess().canCall('routes.remove') && {
      icon: 'delete-outline',
      label: t('routes.remove'),
      isDestructive: true,
      disabledReason: command.buttonProps.disabledReason,
      onPress: removeRoute,
    }
  );
}

function MissingRoute({detail}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <>
      {detail.usedIn.rows.length > 0 && (
        <>
          <SectionHeading icon="file-tree-outline" title={t('routes.usedIn')} />
          <WhereUsed detail={detail} />
        </>
      )}
      <EmptyState
        icon="source-commit"
        title={t('routes.missingTitle')}
        message={t('routes.missingHelp')}
        action={
          useAccess().canCall('routes.save') && {
            label: t('routes.create'),
            onPress: () => navigation.push('RouteEditor', {id: detail.product.productId}),
          }
        }
      />
    </>
  );
}

function RouteActions({productId}: {productId: string}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  return (
    <ActionBar
      actions={[
        canCall('routes.save') && {
          label: t('routes.edit'),
          variant: 'secondary',
          onPress: () => navigation.push('RouteEditor', {id: productId}),
        },
        canCall('production.save') && {
          label: t('routes.planProduction'),
          onPress: () => navigation.push('ProductionPlanForm', {productId}),
        },
      ]}
    />
  );
}

function RouteDetailPage({
  detail,
  refetch,
}: {
  detail: RouteReply;
  refetch: () => Promise<unknown>;
}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const removeItem = useRemoveMenuItem(detail);
  const {productId, sku, name} = detail.product;
  const hasRoute = detail.version > 0;
  return (
    <Screen title={t('routes.title')} menu={[hasRoute && removeItem]}>
      <ProductStrip sku={sku} name={name} onPress={getOpener('products', productId)} />
      <ScrollBody onRefresh={refetch}>
        {hasRoute ? <RouteOverview detail={detail} /> : <MissingRoute detail={detail} />}
      </ScrollBody>
      {hasRoute && detail.plannedCost && <PlannedCostBand cost={detail.plannedCost} />}
      {hasRoute && <RouteActions productId={productId} />}
    </Screen>
  );
}

export function RouteDetailScreen({route}: ScreenProps<'RouteDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('routes.get', {id: route.params.id});
  return (
    <QueryScreen title={t('routes.title')} query={query}>
      {detail => <RouteDetailPage detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
