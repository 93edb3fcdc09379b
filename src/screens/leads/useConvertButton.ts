import {formatInquiryText} from '../../../domain/leads/inquiryText';
import {isLeadOpen} from '../../../domain/leads/records';
import type {Reply} from '../../api/callOperation';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import {confirmAction, offerNextStep} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

/** Converts an open lead. Once it is converted, the button quotes its inquiry instead. */
export function useConvertButton(lead: Reply<'leads.get'>): ButtonProps | false {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, hasModule} = useAccess();
  const convert = useCommand('leads.convert');
  const {id, version, name, inquiryLines, customerId: existingCustomerId} = lead;
  const canQuoteInquiry = inquiryLines.length > 0 && canCall('quotes.save');

  function quoteInquiry(customerId: string): void {
    const inquiryText = formatInquiryText(inquiryLines);
    navigation.push('QuoteEditor', {customerId, isFast: true, inquiryText});
  }

  async function convertLead(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leads.convertTitle', {name}),
      message: t('leads.convertMessage'),
      confirmLabel: t('leads.convertConfirm'),
    });
    const outcome = isConfirmed ? await convert.run({id, version}) : undefined;
    if (outcome?.status !== 'done') {
      return;
    }
    const {customerId} = outcome.result;
    if (hasModule('customers')) {
      navigation.push('CustomerDetail', {id: customerId});
    }
    if (
      canQuoteInquiry &&
      (await offerNextStep({title: t('leads.converted'), confirmLabel: t('leads.quoteInquiry')}))
    ) {
      quoteInquiry(customerId);
    }
  }

  if (existingCustomerId) {
    return (
      canQuoteInquiry && {
        label: t('leads.quoteInquiry'),
        onPress: () => quoteInquiry(existingCustomerId),
      }
    );
  }
  return (
    isLeadOpen(lead) &&
    canCall('leads.convert') && {
      label: t('leads.convert'),
      onPress: convertLead,
      ...convert.buttonProps,
    }
  );
}
