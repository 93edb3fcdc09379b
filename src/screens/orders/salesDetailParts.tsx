import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {Currency} from '../../../domain/core/currencies';
import type {CostedLine} from '../../../domain/orders/pricing';
import type {SalesDocument, SalesLine} from '../../../domain/orders/records';
import type {Catalog} from '../../cache/catalog/useCatalog';
import type {OptionalItems} from '../../components/base/optionalItems';
import {Panel} from '../../components/blocks/containers';
import {DetailList, type Detail} from '../../components/blocks/DetailList';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDate, formatMoney, formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describeIncoterm, describePricing} from './salesText';

/** Until Close deal freezes them, costs follow the catalogue. */
export function addCurrentCosts<Line extends SalesLine>(
  lines: readonly Line[],
  catalog: Catalog,
): (Line & CostedLine)[] {
  return lines.map(line => ({...line, unitCost: catalog.getProduct(line.productId)?.unitCost}));
}

export function PartyStrip({record}: {record: SalesDocument}): ReactNode {
  const getOpener = useRecordOpener();
  return (
    <Strip>
      <StripItem
        icon="account-outline"
        label={record.customerName}
        onPress={getOpener('customers', record.customerId)}
      />
      <StripItem icon="ferry" label={describeIncoterm(record)} />
    </Strip>
  );
}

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

export function TermsSection({
  record,
  details,
}: {
  record: SalesDocument;
  details: OptionalItems<Detail>;
}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {currency, exchangeRate} = record;
  return (
    <>
      <SectionHeading icon="file-sign" title={t('orders.terms')} />
      <DetailList
        details={[
          {label: t('core.date'), value: formatDate(record.date, 'full')},
          ...details,
          {
            label: t('orders.paymentTermsLabel'),
            value: t(`orders.paymentTerms.${record.paymentTerms}`),
          },
          currency !== company.baseCurrency && {
            label: t('core.currency'),
            value: t('orders.currencyAtRate', {currency, rate: exchangeRate}),
          },
          ...(['loadingPort', 'dischargePort', 'buyerReference', 'shippingMarks'] as const).map(
            field => ({
              label: t(`orders.${field}`),
              value: record[field],
            }),
          ),
          {label: t('core.note'), value: record.note},
          {label: t('core.owner'), value: getEntryName(company.members, record.ownerId)},
        ]}
      />
    </>
  );
}
