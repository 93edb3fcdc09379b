import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {Lead} from '../../../domain/leads/records';
import {useCommand} from '../../api/useCommand';
import {useFreshQuery} from '../../api/useFreshQuery';
import {Paragraph} from '../../components/blocks/containers';
import {Notice} from '../../components/blocks/Notice';
import {ActionBar} from '../../components/frame/ActionBar';
import {Sheet} from '../../components/overlays/Sheet';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface ConvertSheetProps {
  lead: Pick<Lead, 'id' | 'version' | 'name'>;
  onConverted: (customerId: string) => unknown;
  onClose: () => void;
}

/** Converts a lead to a new customer, or links it to the customer that already has its name. */
export function ConvertSheet({
  lead: {id, version, name},
  onConverted,
  onClose,
}: ConvertSheetProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const convert = useCommand('leads.convert');
  const duplicates = useFreshQuery('leads.findDuplicates', {name, email: ''});
  const customer = duplicates.data?.find(({collection}) => collection === 'customers');

  async function convertLead(customerId?: string): Promise<void> {
    const outcome = await convert.run({id, version, customerId});
    onClose();
    if (outcome.status === 'done') {
      onConverted(outcome.result.customerId);
    }
  }

  return (
    <Sheet
      title={t('leads.convertTitle', {name})}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            {
              ...convert.buttonProps,
              isLoading: convert.buttonProps.isLoading || duplicates.isLoading,
              variant: customer ? 'secondary' : 'commit',
              label: t(customer ? 'customers.new' : 'leads.convertConfirm'),
              onPress: () => convertLead(),
            },
            customer && {
              ...convert.buttonProps,
              label: t('leads.linkToCustomer'),
              onPress: () => convertLead(customer.id),
            },
          ]}
        />
      }>
      {customer ? (
        <Notice
          title={t('leads.duplicate.customers', {name: customer.name})}
          detail={t('leads.linkHelp', {owner: getEntryName(company.members, customer.ownerId)})}
        />
      ) : (
        <Paragraph variant="body">{t('leads.convertMessage')}</Paragraph>
      )}
    </Sheet>
  );
}
