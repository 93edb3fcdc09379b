import type {ReactNode} from 'react';
import {isWithdrawn} from '../../../domain/afterSales/cases';
import type {AfterSaleRow} from '../../../domain/afterSales/operations';
import type {AfterSaleStatus} from '../../../domain/afterSales/records';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {formatLineSummary} from '../stockDocs/formatLineSummary';

const STATUS_TONES: Record<AfterSaleStatus, Tone> = {
  open: 'warning',
  processing: 'info',
  closed: 'success',
};

function getCasePill(afterSale: AfterSaleRow): PillProps {
  if (afterSale.documents.some(({status}) => status === 'rejected')) {
    return {label: translate('stockDocs.statuses.rejected'), tone: 'danger'};
  }
  return isWithdrawn(afterSale)
    ? {label: translate('stockDocs.statuses.withdrawn'), tone: 'neutral'}
    : {
        label: translate(`afterSales.statuses.${afterSale.status}`),
        tone: STATUS_TONES[afterSale.status],
      };
}

interface AfterSaleListRowProps {
  afterSale: AfterSaleRow;
  /** Titles the row with the customer, for lists that span orders. */
  showsCustomer?: boolean;
}

export function AfterSaleListRow({afterSale, showsCustomer}: AfterSaleListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const typeLabel = t(`afterSales.types.${afterSale.type}`);
  return (
    <ListRow
      title={showsCustomer ? afterSale.customerName : typeLabel}
      amount={
        afterSale.amount
          ? formatMoney(afterSale.amount, afterSale.currency)
          : formatLineSummary(afterSale)
      }
      facts={[
        showsCustomer && typeLabel,
        formatReference(afterSale.number),
        formatDate(afterSale.date),
      ]}
      pill={getCasePill(afterSale)}
      onPress={getOpener('afterSales', afterSale.id)}
    />
  );
}
