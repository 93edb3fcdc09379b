import type {ReactNode} from 'react';
import type {CollectionPlan} from '../../../domain/collections/operations';
import {getWriteOffLimit} from '../../../domain/collections/orderBalance';
import {getPlanVersion} from '../../../domain/collections/plan';
import type {CollectionItem} from '../../../domain/collections/records';
import {getSmallerAmount} from '../../../domain/core/decimal';
import {Paragraph} from '../../components/blocks/containers';
import {DecimalField, TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {useReloadedPlan} from './useReloadedPlan';

interface WriteOffSheetProps extends CollectionPlan {
  /** Without it, the sheet proposes everything that can be written off. */
  item?: CollectionItem;
  onClose: () => void;
  onDone?: (writeOffId: string) => void;
}

export function WriteOffSheet({
  order,
  items,
  item,
  onClose,
  onDone,
}: WriteOffSheetProps): ReactNode {
  const t = useTranslate();
  const limit = getWriteOffLimit(order, items);
  const values = {
    id: order.id,
    planVersion: getPlanVersion(items),
    itemId: item?.id ?? null,
    amount: getSmallerAmount(item?.plannedAmount ?? limit, limit),
    reason: '',
  };
  const commandForm = useCommandForm('collections.writeOff', values, {
    onSaved({id}) {
      onClose();
      showToast(t('collections.writtenOffToast'));
      onDone?.(id);
    },
  });
  useReloadedPlan(commandForm, values);
  const {control} = commandForm;
  return (
    <FormSheet
      title={t('collections.writeOff')}
      submitLabel={t('collections.writeOff')}
      submitVariant="danger"
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph variant="body">{t('collections.writeOffHelp')}</Paragraph>
      <FieldGroup>
        <DecimalField
          control={control}
          name="amount"
          label={t('core.amount')}
          suffix={order.currency}
        />
        <TextField control={control} name="reason" label={t('core.reason')} multiline autoFocus />
      </FieldGroup>
    </FormSheet>
  );
}
