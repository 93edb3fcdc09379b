import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {Opportunity, OpportunityStatus} from '../../../domain/opportunities/records';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

const STATUS_TONES: Record<OpportunityStatus, Tone> = {
  open: 'info',
  won: 'success',
  lost: 'danger',
};

interface OpportunityRowProps {
  opportunity: Opportunity;
  /** On a customer's own screen, where the name would repeat on every row. */
  omitsCustomer?: boolean;
}

export function OpportunityRow({opportunity, omitsCustomer}: OpportunityRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company, user} = useCaller();
  const {id, status, stage, expectedDate, ownerId} = opportunity;
  return (
    <ListRow
      title={
        omitsCustomer
          ? opportunity.title || t('opportunities.opportunity')
          : opportunity.customerName
      }
      amount={formatMoney(opportunity.expectedAmount, company.baseCurrency)}
      facts={[
        !omitsCustomer && opportunity.title,
        status === 'open' && expectedDate && t('opportunities.expectedOn', {date: expectedDate}),
        ownerId !== user.id && getEntryName(company.members, ownerId),
      ]}
      pill={{
        label: t(
          status === 'open' ? `opportunities.stages.${stage}` : `opportunities.statuses.${status}`,
        ),
        tone: STATUS_TONES[status],
      }}
      onPress={() => navigation.push('OpportunityDetail', {id})}
    />
  );
}
