import type {ReactNode} from 'react';
import {LIMITS} from '../../../../domain/core/limits';
import {ROUTING_FIELDS, type OrderRouting} from '../../../../domain/orders/customerInsight';
import {Button} from '../../../components/base/Button';
import {DateField, SelectField, TextField} from '../../../components/forms/fields';
import {ActionBar} from '../../../components/frame/ActionBar';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {Sheet} from '../../../components/overlays/Sheet';
import {useTranslate} from '../../../locales/i18n';
import {ShippingDetailFields} from '../../orders/ShippingDetailFields';
import {getIncotermOptions, getPaymentTermsOptions} from '../../orders/termsOptions';
import type {EditorForm} from './editorValues';

interface TermsSheetProps {
  form: EditorForm;
  lastRouting: OrderRouting | null | undefined;
  hasValidity: boolean;
  onClose: () => void;
}

export function TermsSheet({form, lastRouting, hasValidity, onClose}: TermsSheetProps): ReactNode {
  const t = useTranslate();
  const {control} = form;

  function copyRouting(routing: OrderRouting): void {
    for (const field of ROUTING_FIELDS) {
      form.setValue(field, routing[field], {shouldDirty: true});
    }
  }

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
            options={getIncotermOptions()}
          />
          <TextField
            control={control}
            maxLength={LIMITS.nameLength}
            name="incotermPlace"
            label={t('orders.incotermPlace')}
          />
        </FieldRow>
        <SelectField
          control={control}
          name="paymentTerms"
          label={t('orders.paymentTermsLabel')}
          options={getPaymentTermsOptions()}
        />
        {hasValidity && (
          <DateField control={control} name="validUntil" label={t('quotes.validUntil')} />
        )}
        {lastRouting && (
          <Button
            variant="link"
            icon="content-copy"
            label={t('quotes.editor.copyRouting', {number: lastRouting.number})}
            onPress={() => copyRouting(lastRouting)}
          />
        )}
        <ShippingDetailFields control={control} />
      </FieldGroup>
    </Sheet>
  );
}
