import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {isExpired} from '../../../domain/quotes/lifecycle';
import type {Quote} from '../../../domain/quotes/records';
import {Paragraph} from '../../components/blocks/containers';
import {Notice} from '../../components/blocks/Notice';
import {StageBar} from '../../components/blocks/StageBar';
import {NextSteps} from '../../components/records/NextSteps';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';

export function QuoteProgress({quote}: {quote: Quote}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {company, user} = useCaller();
  const {status, orderNumber} = quote;
  if (status === 'rejected') {
    return (
      <Notice tone="danger" title={t('quotes.statuses.rejected')} detail={quote.rejectionReason} />
    );
  }
  return (
    <>
      <StageBar
        stages={[
          {label: t('quotes.statuses.draft'), isDone: status !== 'draft'},
          {label: t('quotes.statuses.sent'), isDone: status === 'accepted'},
          {label: t('quotes.statuses.accepted'), isDone: orderNumber !== null},
          {label: t('orders.order'), isDone: orderNumber !== null},
        ]}
      />
      {orderNumber !== null && (
        <Notice
          tone="success"
          title={t('quotes.history.converted', {orderNumber})}
          onPress={getOpener('orders', quote.orderId)}
        />
      )}
      {isExpired(quote, getToday()) ? (
        <Notice
          title={t('quotes.expiredOn', {date: quote.validUntil})}
          detail={t('quotes.expiredHelp')}
        />
      ) : (
        <NextSteps steps={quote.pendingSteps} />
      )}
      {orderNumber === null && quote.ownerId !== user.id && (
        <Paragraph>
          {t('quotes.ownerOnly', {name: getEntryName(company.members, quote.ownerId)})}
        </Paragraph>
      )}
    </>
  );
}
