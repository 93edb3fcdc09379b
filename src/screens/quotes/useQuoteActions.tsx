import {canChangeStatus} from '../../../domain/quotes/lifecycle';
import type {Quote} from '../../../domain/quotes/records';
import {useCommand} from '../../api/useCommand';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {useReassignment} from '../../components/records/useReassignment';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {DocumentSheet} from '../documents/DocumentSheet';
import type {DetailActions} from '../orders/detailActions';

export function useQuoteActions(
  quote: Quote,
  {navigation, route}: ScreenProps<'QuoteDetail'>,
): DetailActions {
  const t = useTranslate();
  const {canCall} = useAccess();
  const markSent = useCommand('quotes.markSent');
  const markAccepted = useCommand('quotes.markAccepted');
  const convert = useCommand('quotes.convertToOrder');
  const reassignment = useReassignment('quotes', quote);
  const rejectSheet = useDisclosure();
  const {id, version, status} = quote;
  const canEdit = canCall('quotes.save', quote) && quote.orderId === null;
  const hasOffer = canEdit && quote.lines.length > 0;
  const canSend = hasOffer && canChangeStatus(quote, 'sent');
  const openDocuments = (): void => navigation.setParams({isSending: true});

  async function convertToOrder(): Promise<void> {
    const outcome = await convert.run({id, version});
    if (outcome.status === 'done') {
      navigation.push('OrderDetail', {id: outcome.result.id});
    }
  }

  const editAction = {
    label: t(status === 'draft' ? 'core.edit' : 'quotes.revise'),
    onPress: () => navigation.push('QuoteEditor', {id}),
  };
  return {
    barActions: [
      canSend && {...editAction, icon: 'pencil-outline'},
      {icon: 'share-variant', label: t('core.share'), onPress: openDocuments},
    ],
    buttons: [
      canEdit && !canSend && {...editAction, variant: 'secondary'},
      // While markSent runs, `version` is stale and Revise is about to take this button's position.
      hasOffer &&
        !markSent.buttonProps.isLoading &&
        status !== 'rejected' &&
        canCall('quotes.convertToOrder') && {
          ...convert.buttonProps,
          label: t('quotes.convert'),
          variant: canSend ? 'secondary' : 'commit',
          onPress: convertToOrder,
        },
      canSend && {...markSent.buttonProps, label: t('quotes.send'), onPress: openDocuments},
    ],
    menu: [
      canSend && {
        icon: 'send-check-outline',
        label: t('quotes.markSent'),
        disabledReason: markSent.buttonProps.disabledReason,
        onPress: () => markSent.run({id, version}),
      },
      hasOffer &&
        canChangeStatus(quote, 'accepted') && {
          icon: 'check-circle-outline',
          label: t('quotes.markAccepted'),
          disabledReason: markAccepted.buttonProps.disabledReason,
          onPress: () => markAccepted.run({id, version}),
        },
      canCall('quotes.save') && {
        icon: 'content-copy',
        label: t('orders.duplicate'),
        onPress: () => navigation.push('QuoteEditor', {copyOfId: id}),
      },
      reassignment.menuItem,
      canEdit &&
        canChangeStatus(quote, 'rejected') && {
          icon: 'close-circle-outline',
          label: t('quotes.markRejected'),
          isDestructive: true,
          onPress: rejectSheet.open,
        },
    ],
    overlays: (
      <>
        {route.params.isSending && (
          <DocumentSheet
            source={{collection: 'quotes', id}}
            onSent={() => canSend && markSent.run({id, version})}
            onClose={() => navigation.setParams({isSending: false})}
          />
        )}
        {rejectSheet.isOpen && (
          <ReasonSheet
            operation="quotes.markRejected"
            record={quote}
            label={t('quotes.markRejected')}
            onClose={rejectSheet.close}
          />
        )}
        {reassignment.picker}
      </>
    ),
  };
}
