import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {SalesDocument} from '../../../domain/orders/records';
import type {OptionalItems} from '../../components/base/optionalItems';
import {DetailList, type Detail} from '../../components/blocks/DetailList';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatDate} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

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
          {label: t('orders.remarks'), value: record.note},
          {label: t('core.owner'), value: getEntryName(company.members, record.ownerId)},
        ]}
      />
    </>
  );
}
