import type {ReactNode} from 'react';
import type {UncoveredNeed} from '../../../domain/planning/demand';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import {Button} from '../../components/base/Button';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {Screen} from '../../components/frame/Screen';
import {RowList} from '../../components/states/RowList';
import {formatReference, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useExportMenuItem} from '../importExport/useExportMenuItem';

function NeedRow({need}: {need: UncoveredNeed}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getOpener = useRecordOpener();
  const command = useCommand('planning.planDemand');
  const {productId, shipment} = need;

  async function planNeed(): Promise<void> {
    if (!shipment) {
      navigation.push('ProductionPlanForm', {productId, quantity: need.quantity});
      return;
    }
    const outcome = await command.run({shippingPlanId: shipment.id, productId});
    if (outcome.status === 'done') {
      navigation.push('ProductionPlanDetail', {id: outcome.result.id});
    }
  }

  return (
    <ListRow
      title={`${need.sku} ${need.name}`}
      amount={formatUnits(need.quantity, need.unit)}
      facts={[
        formatReference(need.orderNumber),
        shipment
          ? t('planning.demand.ships', {date: shipment.shipDate})
          : t('planning.demand.noShipDate'),
        need.fromStockQuantity > 0 &&
          t('planning.demand.fromStock', {count: need.fromStockQuantity}),
      ]}
      onPress={getOpener('orders', need.orderId) ?? getOpener('routes', productId)}
      trailing={
        <Button
          label={t('planning.demand.plan')}
          variant={shipment ? 'commit' : 'outline'}
          onPress={planNeed}
          {...command.buttonProps}
        />
      }
    />
  );
}

export function OrderDemandScreen({navigation}: ScreenProps<'OrderDemand'>): ReactNode {
  const t = useTranslate();
  const {data, error, refetch} = useApiQuery('planning.listDemand', {});
  const exportItem = useExportMenuItem('planning.listDemand', {});
  const rows = data?.map(need => ({
    ...need,
    id: `${need.shipment?.id ?? need.orderId}/${need.productId}`,
  }));
  return (
    <Screen title={t('planning.demand.title')} menu={[exportItem]}>
      <RowList
        source={{data: rows, error, refetch}}
        renderRow={need => <NeedRow need={need} />}
        header={
          Boolean(rows?.length) && (
            <Notice
              tone="info"
              icon="cart-outline"
              title={t('planning.demand.notice', {count: rows?.length})}
              detail={t('planning.demand.help')}
            />
          )
        }
        empty={{
          icon: 'cart-check',
          message: t('planning.demand.empty'),
          action: {
            label: t('planning.demand.planForStock'),
            onPress: () => navigation.push('ProductionPlanForm', {}),
          },
        }}
      />
    </Screen>
  );
}
