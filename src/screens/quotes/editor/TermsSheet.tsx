import type {ReactNode} from 'react';
import {LIMITS} from '../../../../domain/core/limits';
import {INCOTERMS} from '../../../../domain/orders/terms';
import {DateField, SelectField, TextField} from '../../../components/forms/fields';
import {ActionBar} from '../../../components/frame/ActionBar';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {Sheet} from '../../../components/overlays/Sheet';
import {useTranslate} from '../../../locales/i18n';
import {getPaymentTermsOptions} from '../../orders/paymentTermsOptions';
import type {EditorControl} from './editorValues';

interface TermsSheetProps {
  control: EditorControl;
  hasValidity: boolean;
  onClose: () => void;
}

export function TermsSheet({control, hasValidity, onClose}: TermsSheetProps): ReactNode {
  const t = useTranslate();
  const shortTextProps = {control, maxLength: LIMITS.nameLength};
  const longTextProps = {control, maxLength: LIMITS.noteLength, multiline: true};
  return (
    <Sheet
      title={t('orders.terms')}
      onClose={onClose}
      footer={<ActionBar actions={[{label: t('core.done'), onPress: onClose}]} />}>
      <FieldGroup>
        <FieldRow>
          <SelectField
            control={control}
            name="incoterm"
            label={t('orders.incoterm')}
            options={INCOTERMS.map(value => ({
              value,
              label: value,
              detail: t(`orders.incoterms.${value}`),
            }))}
          />
          <TextField {...shortTextProps} name="incotermPlace" label={t('orders.incotermPlace')} />
        </FieldRow>
        <FieldRow>
          <TextField {...shortTextProps} name="loadingPort" label={t('orders.loadingPort')} />
          <TextField {...shortTextProps} name="dischargePort" label={t('orders.dischargePort')} />
        </FieldRow>
        <SelectField
          control={control}
          name="paymentTerms"
          label={t('orders.paymentTermsLabel')}
          options={getPaymentTermsOptions()}
        />
        <FieldRow>
          {hasValidity && (
            <DateField control={control} name="validUntil" label={t('quotes.validUntil')} />
          )}
          <TextField {...shortTextProps} name="buyerReference" label={t('orders.buyerReference')} />
        </FieldRow>
        <TextField {...longTextProps} name="shippingMarks" label={t('orders.shippingMarks')} />
        <TextField {...longTextProps} name="note" label={t('core.note')} />
      </FieldGroup>
    </Sheet>
  );
}
