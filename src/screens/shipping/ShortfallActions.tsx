import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {createQuantityLookup} from '../../../domain/core/productLines';
import type {ShippingPlanDetail} from '../../../domain/shipping/operations';
import {getShortfalls} from '../../../domain/shipping/shortfalls';
import {hasLockableStock, needsStocking} from '../../../domain/shipping/stocking';
import {layout} from '../../components/base/layout';
import {ButtonRow} from '../../components/frame/ActionBar';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {ShortfallSheet, type SupplyMethod} from './ShortfallSheet';

/** The buttons that send a stocked plan's shortfall to purchasing or production. */
export function ShortfallActions({
  plan,
  stockingLines,
}: Pick<ShippingPlanDetail, 'plan' | 'stockingLines'>): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const [method, setMethod] = useState<SupplyMethod | null>(null);
  const getShortfall = createQuantityLookup(
    getShortfalls(plan, plan.supplies),
    line => line.quantity,
  );
  const shortLines = stockingLines
    .map(line => ({...line, quantity: getShortfall(line.productId)}))
    .filter(line => line.quantity > 0);
  const routedLines = shortLines.filter(line => line.hasRoute);
  const isOffered =
    shortLines.length > 0 &&
    !needsStocking(plan) &&
    !hasLockableStock(stockingLines.filter(line => getShortfall(line.productId) > 0)) &&
    canCall('shipping.generatePurchasePlan');
  return (
    <>
      {isOffered && (
        <View style={layout.block}>
          <ButtonRow
            actions={[
              routedLines.length > 0 && {
                label: t('shipping.production.label'),
                variant: 'primary',
                onPress: () => setMethod('production'),
              },
              {
                label: t('shipping.purchase.label'),
                variant: routedLines.length === shortLines.length ? 'outline' : 'primary',
                onPress: () => setMethod('purchase'),
              },
            ]}
          />
        </View>
      )}
      {method && (
        <ShortfallSheet
          planId={plan.id}
          method={method}
          lines={method === 'production' ? routedLines : shortLines}
          onClose={() => setMethod(null)}
        />
      )}
    </>
  );
}
