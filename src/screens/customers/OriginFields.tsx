import type {ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {DropdownField, SelectField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {useCountryOptions} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';
import {getChannelOptions} from './channelOptions';

interface OriginFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field beside the channel. */
  children: ReactNode;
}

/** The country and channel of a lead or customer. */
export function OriginFields<Values extends {country: unknown; channel: unknown}>({
  control,
  children,
}: OriginFieldsProps<Values>): ReactNode {
  const t = useTranslate();
  return (
    <>
      <SelectField
        control={control}
        name={'country' as FieldPath<Values>}
        label={t('core.country')}
        options={useCountryOptions()}
      />
      <FieldRow>
        <DropdownField
          control={control}
          name={'channel' as FieldPath<Values>}
          label={t('customers.channel')}
          options={getChannelOptions()}
        />
        {children}
      </FieldRow>
    </>
  );
}
