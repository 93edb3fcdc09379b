import type {ReactNode} from 'react';
import {useFieldArray, type Control, type UseFieldArrayReturn} from 'react-hook-form';
import {
  EMPTY_ADDRESS,
  EMPTY_CONTACT,
  MAX_ADDRESSES,
  MAX_CONTACTS,
} from '../../../domain/customers/customerFields';
import type {SaveCustomerInput} from '../../../domain/customers/operations';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useTranslate} from '../../locales/i18n';
import {ContactFields} from './ContactFields';

interface ListFieldsProps {
  control: Control<SaveCustomerInput>;
}

interface EntryButtonsProps extends Pick<UseFieldArrayReturn, 'move' | 'remove'> {
  index: number;
  removeLabel: string;
}

function EntryButtons({index, removeLabel, move, remove}: EntryButtonsProps): ReactNode {
  const t = useTranslate();
  return (
    <ButtonRow
      actions={[
        index > 0 && {
          variant: 'link',
          label: t('customers.moveToTop'),
          onPress: () => move(index, 0),
        },
        {variant: 'link', icon: 'close', label: removeLabel, onPress: () => remove(index)},
      ]}
    />
  );
}

export function ContactListFields({control}: ListFieldsProps): ReactNode {
  const t = useTranslate();
  const {fields, append, remove, move} = useFieldArray({control, name: 'contacts'});
  return (
    <>
      <SectionHeading
        icon="card-account-phone-outline"
        title={t('customers.contacts')}
        action={
          fields.length < MAX_CONTACTS && {
            label: t('customers.addContact'),
            onPress: () => append(EMPTY_CONTACT),
          }
        }
      />
      {fields.length > 1 && <Paragraph>{t('customers.firstOnDocuments')}</Paragraph>}
      {fields.map((field, index) => (
        <FieldGroup key={field.id}>
          <ContactFields control={control} getPath={name => `contacts.${index}.${name}`} />
          {fields.length > 1 && (
            <EntryButtons
              index={index}
              removeLabel={t('customers.removeContact')}
              move={move}
              remove={remove}
            />
          )}
        </FieldGroup>
      ))}
    </>
  );
}

export function AddressListFields({control}: ListFieldsProps): ReactNode {
  const t = useTranslate();
  const {fields, append, remove, move} = useFieldArray({control, name: 'addresses'});
  return (
    <>
      <SectionHeading
        icon="map-marker-outline"
        title={t('customers.addresses')}
        action={
          fields.length < MAX_ADDRESSES && {
            label: t('customers.addAddress'),
            onPress: () => append(EMPTY_ADDRESS, {shouldFocus: false}),
          }
        }
      />
      {fields.length === 0 && <Paragraph>{t('customers.noAddresses')}</Paragraph>}
      {fields.length > 1 && <Paragraph>{t('customers.firstOnDocuments')}</Paragraph>}
      {fields.map((field, index) => (
        <FieldGroup key={field.id}>
          <TextField
            control={control}
            name={`addresses.${index}.label`}
            label={t('customers.addressLabel')}
            placeholder={t('customers.addressPlaceholder')}
          />
          <TextField
            control={control}
            name={`addresses.${index}.text`}
            label={t('customers.address')}
            multiline
            autoFocus={field.text === ''}
          />
          <EntryButtons
            index={index}
            removeLabel={t('customers.removeAddress')}
            move={move}
            remove={remove}
          />
        </FieldGroup>
      ))}
    </>
  );
}
