import type {ReactNode} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {LIMITS} from '../../../domain/core/limits';
import type {ShippingDetails} from '../../../domain/orders/salesInput';
import {TextField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {useTranslate} from '../../locales/i18n';

export function ShippingDetailFields<Values extends ShippingDetails>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const t = useTranslate();
  const getPath = (field: keyof ShippingDetails): FieldPath<Values> => field as FieldPath<Values>;
  const shortTextProps = {control, maxLength: LIMITS.nameLength};
  const longTextProps = {control, maxLength: LIMITS.noteLength, multiline: true};
  return (
    <>
      <FieldRow>
        <TextField
          {...shortTextProps}
          name={getPath('loadingPort')}
          label={t('orders.loadingPort')}
        />
        <TextField
          {...shortTextProps}
          name={getPath('dischargePort')}
          label={t('orders.dischargePort')}
        />
      </FieldRow>
      <TextField
        {...longTextProps}
        name={getPath('shippingMarks')}
        label={t('orders.shippingMarks')}
      />
      <TextField
        {...shortTextProps}
        name={getPath('buyerReference')}
        label={t('orders.buyerReference')}
      />
      <TextField
        {...longTextProps}
        name={getPath('note')}
        label={t('orders.remarks')}
        hint={t('orders.remarksHint')}
      />
    </>
  );
}
