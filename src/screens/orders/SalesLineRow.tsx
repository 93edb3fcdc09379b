import type {ReactNode} from 'react';
import type {Currency} from '../../../domain/core/currencies';
import type {CostedLine} from '../../../domain/orders/pricing';
import type {SalesLine} from '../../../domain/orders/records';
import type {OptionalItems} from '../../components/base/optionalItems';
import {Panel} from '../../components/blocks/containers';
import {DetailList, type Detail} from '../../components/blocks/DetailList';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatMoney, formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describePricing} from './salesText';

interface SalesLineRowProps extends Pick<ListRowProps, 'pill'> {
  line: SalesLine & CostedLine;
  currency: Currency;
  details?: OptionalItems<Detail>;
}

/** A line of a saved quote or order, which opens to a panel. */
export function SalesLineRow({line, currency, pill, details = []}: SalesLineRowProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const panel = useDisclosure();
  return (
    <ListRow
      title={line.name}
      amount={formatMoney(line.total, currency)}
      facts={[line.buyerPartNumber || line.sku, describePricing(line)]}
      pill={pill}
      onPress={panel.isOpen ? panel.close : panel.open}
      footer={
        panel.isOpen && (
          <Panel>
            <DetailList
              details={[
                {
                  label: t('orders.product'),
                  value: line.sku,
                  onPress: getOpener('products', line.productId),
                },
                {label: t('core.quantity'), value: formatUnits(line.quantity, line.unit)},
                ...details,
                {label: t('orders.unitPrice'), value: formatPrice(line.unitPrice, currency)},
                line.unitCost !== undefined && {
                  label: t('orders.unitCost'),
                  value: formatPrice(line.unitCost, baseCurrency),
                },
              ]}
            />
          </Panel>
        )
      }
    />
  );
}
