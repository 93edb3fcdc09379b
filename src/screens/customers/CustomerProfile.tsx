import type {ReactNode} from 'react';
import type {Reply} from '../../api/callOperation';
import {Text} from '../../components/base/Text';
import {Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {describeIncoterm} from '../orders/salesText';
import {describeChannel} from './channelOptions';
import {ContactRow} from './ContactRow';

export function CustomerProfile({customer}: {customer: Reply<'customers.get'>}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useAccess().canCall('customers.save', customer);
  const openLead = useRecordOpener()('leads', customer.fromLeadId);
  const {contacts, addresses} = customer;
  return (
    <>
      {contacts && (
        <SectionHeading
          icon="card-account-phone-outline"
          title={t('customers.contacts')}
          count={contacts.length}
        />
      )}
      {contacts?.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
      {contacts?.length === 0 && <Paragraph>{t('customers.noContacts')}</Paragraph>}
      <SectionHeading
        icon="map-marker-outline"
        title={t('customers.addresses')}
        count={addresses.length}
        action={
          addresses.length === 0 &&
          canEdit && {
            label: t('customers.addAddress'),
            onPress: () => navigation.push('CustomerForm', {id: customer.id, addsAddress: true}),
          }
        }
      />
      {addresses.map(({label, text}, index) => (
        <ListRow key={index} title={label || t('customers.address')}>
          <Text variant="meta" selectable>
            {text}
          </Text>
        </ListRow>
      ))}
      {addresses.length === 0 && <Paragraph>{t('customers.noAddresses')}</Paragraph>}
      <SectionHeading icon="file-sign" title={t('customers.terms')} />
      <DetailList
        details={[
          {label: t('core.currency'), value: customer.currency},
          {
            label: t('orders.paymentTermsLabel'),
            value: t(`orders.paymentTerms.${customer.paymentTerms}`),
          },
          {label: t('orders.incoterm'), value: describeIncoterm(customer)},
          {label: t('customers.channel'), value: describeChannel(customer.channel)},
          {label: t('core.note'), value: customer.note},
          openLead && {label: t('customers.fromLead'), value: t('leads.lead'), onPress: openLead},
        ]}
      />
    </>
  );
}
