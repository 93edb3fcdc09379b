import type {ReactNode} from 'react';
import type {MissingDetail} from '../../../domain/documents/missingDetails';
import type {DocumentOptions} from '../../../domain/documents/operations';
import {Notice} from '../../components/blocks/Notice';
import {useAccess} from '../../hooks/useAccess';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {describeSkus} from '../orders/salesText';

interface MissingDetailsNoticeProps extends Pick<DocumentOptions, 'party'> {
  missingDetails: MissingDetail[];
  /** Runs before the notice opens another screen. */
  onLeave: () => void;
}

function describeMissingDetail({name, skus}: MissingDetail): string {
  return translate(`documents.missing.${name}`, {products: describeSkus(skus)});
}

/** Lists what the document lacks, and opens the screen where the caller can add an address or the bank. */
export function MissingDetailsNotice({
  missingDetails,
  party,
  onLeave,
}: MissingDetailsNoticeProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const openParty = useRecordOpener()(party.collection, party.id);
  const openProfile = canCall('company.saveProfile')
    ? () => navigation.push('CompanyProfileForm')
    : undefined;
  const openers: Partial<Record<MissingDetail['name'], () => void>> = {
    companyAddress: openProfile,
    partyAddress: openParty,
    bankDetails: openProfile,
  };
  const openScreen = missingDetails.map(({name}) => openers[name]).find(Boolean);

  function leaveSheet(): void {
    onLeave();
    openScreen?.();
  }

  return (
    missingDetails.length > 0 && (
      <Notice
        title={t('documents.missingTitle')}
        detail={missingDetails.map(describeMissingDetail).join('\n')}
        onPress={openScreen && leaveSheet}
      />
    )
  );
}
