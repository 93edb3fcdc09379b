import type {ReactNode} from 'react';
import {formatInquiryText} from '../../../domain/leads/inquiryText';
import {isLeadOpen} from '../../../domain/leads/records';
import type {Reply} from '../../api/callOperation';
import type {ButtonProps} from '../../components/base/Button';
import {offerNextStep} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useOfflineReason} from '../../store/connectivity';
import {ConvertSheet} from './ConvertSheet';

/** A button is false when the role or the lead's status rules it out. */
interface LeadConversion {
  convertButton: ButtonProps | false;
  quoteButton: ButtonProps | false;
  /** The screen must render this. */
  sheet: ReactNode;
}

export function useLeadConversion(lead: Reply<'leads.get'>): LeadConversion {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, hasModule} = useAccess();
  const disabledReason = useOfflineReason();
  const sheet = useDisclosure();
  const {inquiryLines, customerId: linkedCustomerId} = lead;
  const canQuoteInquiry = inquiryLines.length > 0 && canCall('quotes.save');

  function quoteInquiry(customerId: string): void {
    const inquiryText = formatInquiryText(inquiryLines);
    navigation.push('QuoteEditor', {customerId, isFast: true, inquiryText});
  }

  async function openCustomer(customerId: string): Promise<void> {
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

  return {
    convertButton: isLeadOpen(lead) &&
      canCall('leads.convert') && {label: t('leads.convert'), onPress: sheet.open, disabledReason},
    quoteButton: canQuoteInquiry &&
      linkedCustomerId !== null && {
        label: t('leads.quoteInquiry'),
        onPress: () => quoteInquiry(linkedCustomerId),
      },
    sheet: sheet.isOpen && (
      <ConvertSheet lead={lead} onConverted={openCustomer} onClose={sheet.close} />
    ),
  };
}
