import type {ReactNode} from 'react';
import type {MoneyDocRow} from '../../../domain/finance/moneyDocRow';
import {isMoneyDocActive} from '../../../domain/finance/records';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

const STATUS_TONES: Record<MoneyDocRow['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  reversed: 'neutral',
};

export function getMoneyDocPill({status, kind}: MoneyDocRow): PillProps {
  return {
    label: translate(
      status === 'approved' ? `finance.approved.${kind}` : `finance.statuses.${status}`,
    ),
    tone: STATUS_TONES[status],
  };
}

/** Returns undefined when the role may not see the amount. */
export function formatMoneyDocAmount({
  amount,
  purchaseAmount,
  currency,
}: MoneyDocRow): string | undefined {
  const visibleAmount = amount ?? purchaseAmount;
  return visibleAmount && formatMoney(visibleAmount, currency);
}

interface MoneyDocListRowProps {
  moneyDoc: MoneyDocRow;
  /** Titles the row with the customer or supplier, for lists that span them. */
  showsParty?: boolean;
}

export function MoneyDocListRow({moneyDoc, showsParty}: MoneyDocListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const purpose = t(`finance.purposes.${moneyDoc.purpose}`);
  return (
    <ListRow
      title={showsParty ? moneyDoc.partyName : purpose}
      amount={formatMoneyDocAmount(moneyDoc)}
      amountColor={isMoneyDocActive(moneyDoc) ? undefined : 'muted'}
      facts={[
        showsParty ? purpose : t(`finance.kinds.${moneyDoc.kind}`),
        formatReference(moneyDoc.number),
        formatDate(moneyDoc.approvedDate ?? moneyDoc.date),
      ]}
      pill={getMoneyDocPill(moneyDoc)}
      onPress={getOpener('moneyDocs', moneyDoc.id)}
    />
  );
}
