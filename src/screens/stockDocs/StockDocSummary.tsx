import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {getEntryName} from '../../../domain/company/directory';
import {isPositive} from '../../../domain/core/decimal';
import type {CustomerDebt, StockDocDetail} from '../../../domain/stockDocs/operations';
import type {StockDoc} from '../../../domain/stockDocs/records';
import {DetailList} from '../../components/blocks/DetailList';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {NextSteps} from '../../components/records/NextSteps';
import {formatDate, formatMoney, formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

function DebtFigures({debt}: {debt: CustomerDebt}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <>
      <SectionHeading icon="cash-clock" title={t('stockDocs.debt.title')} />
      <Figures
        figures={[
          {
            label: t('stockDocs.debt.order'),
            value: formatMoney(debt.orderOutstanding, debt.orderCurrency),
            color: isPositive(debt.orderOutstanding) ? undefined : 'green',
          },
          {
            label: t('stockDocs.debt.allOrders'),
            value: formatMoney(debt.outstanding, baseCurrency),
          },
          {
            label: t('stockDocs.debt.overdue'),
            value: formatMoney(debt.overdue, baseCurrency),
            color: isPositive(debt.overdue) ? 'red' : undefined,
          },
        ]}
      />
    </>
  );
}

function OutcomeNotice({note}: {note: Redacted<StockDoc>}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  if (note.reversal) {
    return (
      <Notice
        tone="info"
        icon="undo-variant"
        title={t('stockDocs.reversedBy', {number: note.reversal.number})}
        onPress={getOpener('stockDocs', note.reversal.id)}
      />
    );
  }
  switch (note.status) {
    case 'approved':
      return (
        <Notice
          tone="success"
          title={t('stockDocs.statuses.approved')}
          detail={getEntryName(company.members, note.approvedById)}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={t('stockDocs.statuses.rejected')}
          detail={note.rejectionReason}
        />
      );
    case 'withdrawn':
      return (
        <Notice
          tone="info"
          title={t('stockDocs.statuses.withdrawn')}
          detail={t('stockDocs.nothingMoved')}
        />
      );
    case 'pending':
      return null;
  }
}

/** Everything above a note's lines. */
export function StockDocSummary({note, debt}: Redacted<StockDocDetail>): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {baseCurrency} = useCaller().company;
  const {source} = note;
  const costChange = note.lines[0]?.unitCostChange;
  return (
    <>
      <OutcomeNotice note={note} />
      <NextSteps steps={note.pendingSteps} />
      {debt && <DebtFigures debt={debt} />}
      <SectionHeading icon="file-document-outline" title={t('stockDocs.details')} />
      <DetailList
        details={[
          {label: t('core.date'), value: formatDate(note.date, 'full')},
          source && {
            label: t(note.kind === 'reversal' ? 'stockDocs.reverses' : 'stockDocs.source'),
            value: source.number,
            onPress: getOpener(source.collection, source.id),
          },
          costChange && {
            label: t('products.fields.unitCost'),
            value: `${formatPrice(costChange.from, baseCurrency)} → ${formatPrice(costChange.to, baseCurrency)}`,
          },
          {label: t('core.reason'), value: note.reason},
        ]}
      />
    </>
  );
}
