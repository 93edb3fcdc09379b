import type {ReactNode} from 'react';
import {isExpired} from '../../../domain/quotes/lifecycle';
import type {QuoteListRow} from '../../../domain/quotes/operations';
import type {QuoteStatus} from '../../../domain/quotes/records';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';

const STATUS_TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  rejected: 'danger',
};

function getStatusPill(quote: QuoteListRow): PillProps {
  if (quote.orderNumber !== null) {
    return {label: translate('quotes.ordered'), tone: 'success'};
  }
  return isExpired(quote, getToday())
    ? {label: translate('quotes.expired'), tone: 'warning'}
    : {label: translate(`quotes.statuses.${quote.status}`), tone: STATUS_TONES[quote.status]};
}

interface QuoteRowProps {
  quote: QuoteListRow;
  /** On a customer's own screen, where the name would repeat on every row. */
  omitsCustomer?: boolean;
}

export function QuoteRow({quote, omitsCustomer}: QuoteRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  return (
    <ListRow
      title={omitsCustomer ? quote.number : quote.customerName}
      amount={formatMoney(quote.total, quote.currency)}
      facts={[
        formatDate(quote.date),
        !omitsCustomer && formatReference(quote.number),
        quote.revision > 1 && t('quotes.revisionNumber', {revision: quote.revision}),
      ]}
      pill={getStatusPill(quote)}
      onPress={getOpener('quotes', quote.id)}
    />
  );
}
