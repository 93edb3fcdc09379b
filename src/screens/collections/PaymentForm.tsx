import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {CollectionPlan, PaymentInput} from '../../../domain/collections/operations';
import {
  getShortAmount,
  getSubmittedAmount,
  MAX_PROOF_PHOTOS,
  type CollectionItem,
} from '../../../domain/collections/records';
import {
  isPositive,
  readTypedNumber,
  subtractAmounts,
  sumAmounts,
} from '../../../domain/core/decimal';
import type {ImageFile} from '../../../domain/media/records';
import {getOutstanding} from '../../../domain/orders/progress';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DateField, DecimalField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {PhotoInput} from '../../components/photos/PhotoGrid';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {useAttachPhotos} from '../../components/photos/useAttachPhotos';
import {OrderStrip} from '../../components/records/OrderStrip';
import {useCommandForm} from '../../hooks/useCommandForm';
import type {FormValues} from '../../hooks/useSchemaForm';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {describeItem} from './itemText';
import {OrderBalanceFigures} from './OrderBalanceFigures';

interface PaymentFormProps extends CollectionPlan {
  /** Undefined submits an unplanned payment. */
  item: CollectionItem | undefined;
}

function getInitialValues({order, items, item}: PaymentFormProps): FormValues<PaymentInput> {
  const {id, version} = item ?? order;
  const paidAmount =
    item?.paidAmount ??
    item?.plannedAmount ??
    subtractAmounts(getOutstanding(order), getSubmittedAmount(items));
  return {
    id,
    version,
    paidAmount: isPositive(paidAmount) ? paidAmount : null,
    bankFee: item && isPositive(item.bankFee) ? item.bankFee : null,
    paidDate: item?.paidDate ?? getToday(),
    note: item?.note ?? '',
  };
}

export function PaymentForm({order, items, item}: PaymentFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const attachPhotos = useAttachPhotos();
  const [proofFiles, setProofFiles] = useState<ImageFile[]>([]);
  // Fixed at mount, so that removing the last stored photo does not swap the input.
  const [hasStoredProof] = useState(Boolean(item?.photos.length));
  const commandForm = useCommandForm(
    item ? 'collections.submitPayment' : 'collections.submitUnplannedPayment',
    getInitialValues({order, items, item}),
    {
      async onSaved({id}) {
        await attachPhotos({collection: 'collectionItems', id}, proofFiles);
        showToast(t('collections.submittedToast'));
        navigation.goBack();
      },
    },
  );
  const {control, form} = commandForm;
  const {currency} = order;
  const submittedAmount = getSubmittedAmount(items.filter(other => other.id !== item?.id));
  const paidAmount = readTypedNumber(useWatch({control, name: 'paidAmount'}));
  const bankFee = readTypedNumber(useWatch({control, name: 'bankFee'}));
  const shortAmount =
    item && isPositive(paidAmount) ? getShortAmount({...item, paidAmount, bankFee}) : 0;

  return (
    <FormScreen
      title={t('collections.submitPayment')}
      submitLabel={t('collections.submitPayment')}
      commandForm={{
        ...commandForm,
        hasUnsavedChanges: commandForm.hasUnsavedChanges || proofFiles.length > 0,
      }}
      header={<OrderStrip order={order} />}
      footer={
        <TotalsBand
          label={t('collections.outstandingAfter')}
          value={formatMoney(
            subtractAmounts(getOutstanding(order), submittedAmount, paidAmount, bankFee),
            currency,
          )}
        />
      }>
      <OrderBalanceFigures order={order} />
      {isPositive(submittedAmount) && (
        <Notice
          tone="info"
          title={t('collections.alreadySubmitted', {amount: submittedAmount, currency})}
        />
      )}
      {item?.status === 'rejected' && (
        <Notice tone="danger" title={t('core.history.rejected', {reason: item.reason})} />
      )}
      <SectionHeading
        icon="cash-check"
        title={item ? describeItem(item) : t('collections.payment')}
        action={item && {label: t('core.dueOn', {date: item.dueDate})}}
      />
      <FieldGroup>
        <FieldRow>
          <DecimalField
            control={control}
            name="paidAmount"
            label={t('collections.paidAmount')}
            suffix={currency}
          />
          <DecimalField
            control={control}
            name="bankFee"
            label={t('collections.bankFee')}
            suffix={currency}
          />
        </FieldRow>
      </FieldGroup>
      {isPositive(shortAmount) && (
        <Notice
          title={t('collections.shortBy', {amount: shortAmount, currency})}
          detail={t('collections.shortHelp')}
          onPress={() =>
            form.setValue('bankFee', sumAmounts([bankFee, shortAmount]), {shouldDirty: true})
          }
        />
      )}
      <FieldGroup>
        <DateField control={control} name="paidDate" label={t('collections.paidDate')} />
        <TextField control={control} name="note" label={t('collections.noteLabel')} />
      </FieldGroup>
      <SectionHeading icon="image-outline" title={t('collections.proof')} />
      {item && hasStoredProof ? (
        <RecordPhotos collection="collectionItems" id={item.id} photos={item.photos} />
      ) : (
        <PhotoInput files={proofFiles} onChange={setProofFiles} maxCount={MAX_PROOF_PHOTOS} />
      )}
    </FormScreen>
  );
}
