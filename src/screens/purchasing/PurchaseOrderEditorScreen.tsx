import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {getCompanyRate} from '../../../domain/company/exchangeRates';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {addDays} from '../../../domain/core/dates';
import {createId} from '../../../domain/core/ids';
import type {SavePurchaseOrderInput} from '../../../domain/purchasing/inputs';
import type {DocumentLink} from '../../../domain/registry/records';
import {useApiQuery} from '../../api/useApiQuery';
import {useFreshQuery} from '../../api/useFreshQuery';
import {Paragraph} from '../../components/blocks/containers';
import {DateField, DecimalField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {Strip, StripItem} from '../../components/frame/Strip';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import type {FormValues} from '../../hooks/useSchemaForm';
import {useTranslate} from '../../locales/i18n';
import type {RecordParams} from '../../navigation/screenTable';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';
import type {SupplierOption} from '../suppliers/SupplierPicker';
import {PurchaseOrderLines, PurchaseOrderTotal} from './PurchaseOrderLines';
import {SupplierTermsFields} from './SupplierTermsFields';

const DEFAULT_DELIVERY_DAYS = 14;

interface PurchaseOrderFormProps {
  title: string;
  values: FormValues<SavePurchaseOrderInput>;
  supplier: SupplierOption | undefined;
  plans: readonly DocumentLink[];
}

function PurchaseOrderForm({title, values, supplier, plans}: PurchaseOrderFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isNew = values.version === 0;
  const commandForm = useCommandForm('purchasing.saveOrder', values, {
    linkedFields: [['currency', 'exchangeRate', 'lines']],
    onSaved: ({id}) =>
      isNew ? navigation.replace('PurchaseOrderDetail', {id}) : navigation.goBack(),
  });
  const {form, control} = commandForm;
  const fixedSupplier = isNew ? undefined : supplier;
  return (
    <FormScreen
      title={title}
      commandForm={commandForm}
      submitLabel={t(isNew ? 'purchasing.placeOrder' : 'core.save')}
      header={
        (fixedSupplier || plans.length > 0) && (
          <Strip>
            {fixedSupplier && <StripItem icon="handshake-outline" label={fixedSupplier.name} />}
            {plans.length > 0 && (
              <StripItem
                icon="link-variant"
                label={t('purchasing.neededFor', {
                  number: plans.map(plan => plan.number).join(', '),
                })}
              />
            )}
          </Strip>
        )
      }
      footer={<PurchaseOrderTotal control={control} />}>
      <FieldGroup>
        {isNew && <SupplierTermsFields form={form} initialSupplier={supplier} />}
        <FieldRow>
          <DateField control={control} name="expectedDate" label={t('purchasing.expected')} />
          <DecimalField
            control={control}
            name="depositPercent"
            label={t('purchasing.deposit')}
            suffix="%"
          />
        </FieldRow>
        {plans.length === 0 && <WarehouseField control={control} name="warehouseId" />}
      </FieldGroup>
      <PurchaseOrderLines form={form} />
      {plans.length > 0 && <Paragraph>{t('purchasing.splitHelp')}</Paragraph>}
      <FieldGroup>
        <TextField
          control={control}
          name="note"
          label={t('purchasing.noteForSupplier')}
          multiline
        />
      </FieldGroup>
    </FormScreen>
  );
}

function NewOrderEditor({
  planIds = [],
  supplier,
}: ScreenProps<'PurchaseOrderEditor'>['route']['params']): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const [id] = useState(createId);
  const query = useFreshQuery('purchasing.mergePlans', {planIds});
  const currency = supplier?.currency ?? company.baseCurrency;
  return (
    <QueryScreen title={t('purchasing.newOrder')} query={query}>
      {({plans, lines, warehouseId, dueDate}) => (
        <PurchaseOrderForm
          title={t('purchasing.newOrder')}
          supplier={supplier}
          plans={plans}
          values={{
            id,
            version: 0,
            supplierId: supplier?.id ?? null,
            currency,
            exchangeRate: getCompanyRate(company, currency),
            expectedDate:
              dueDate && dueDate >= getToday()
                ? dueDate
                : addDays(getToday(), DEFAULT_DELIVERY_DAYS),
            warehouseId: warehouseId ?? DEFAULT_WAREHOUSE_ID,
            depositPercent: '0',
            note: '',
            planIds: plans.map(plan => plan.id),
            lines: lines.map(({productId, quantity}) => ({productId, quantity, purchasePrice: ''})),
          }}
        />
      )}
    </QueryScreen>
  );
}

function PlacedOrderEditor({id}: RecordParams): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('purchasing.getOrder', {id});
  return (
    <QueryScreen title={t('purchasing.order')} query={query}>
      {({order}) => (
        <PurchaseOrderForm
          title={t('purchasing.editOrder', {number: order.number})}
          supplier={{id: order.supplierId, name: order.supplierName, currency: order.currency}}
          plans={order.plans}
          values={{
            ...pick(order, ['id', 'version', 'supplierId', 'currency', 'exchangeRate']),
            ...pick(order, ['expectedDate', 'warehouseId', 'depositPercent', 'note', 'planIds']),
            lines: order.lines.map(({productId, quantity, purchasePrice = ''}) => ({
              productId,
              quantity,
              purchasePrice,
            })),
          }}
        />
      )}
    </QueryScreen>
  );
}

export function PurchaseOrderEditorScreen({route}: ScreenProps<'PurchaseOrderEditor'>): ReactNode {
  const {id} = route.params;
  return id ? <PlacedOrderEditor id={id} /> : <NewOrderEditor {...route.params} />;
}
