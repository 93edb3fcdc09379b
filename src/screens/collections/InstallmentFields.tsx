import Big from 'big.js';
import type {ReactNode} from 'react';
import {useFieldArray, useWatch, type Control} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_INSTALLMENTS, type Installment} from '../../../domain/collections/installments';
import type {Currency} from '../../../domain/core/currencies';
import {addDays} from '../../../domain/core/dates';
import {
  isPositive,
  readTypedNumber,
  subtractAmounts,
  type Decimal,
} from '../../../domain/core/decimal';
import {Button} from '../../components/base/Button';
import {IconButton} from '../../components/base/IconButton';
import {layout} from '../../components/base/layout';
import {Text} from '../../components/base/Text';
import {DateField, DecimalField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {spacing} from '../../constants/theme';
import type {FormValues} from '../../hooks/useSchemaForm';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';

const DAYS_BETWEEN_INSTALLMENTS = 30;
/** A Chinese date needs more than half of a narrow phone's row. */
const MIN_FIELD_WIDTHS = {date: 162, amount: 84};

interface PlanTotal {
  /** The most that the installments may add up to. */
  total: Decimal;
  currency: Currency;
}

function PlanSummary({
  total,
  currency,
  unplannedAmount,
}: PlanTotal & {unplannedAmount: Decimal}): ReactNode {
  const t = useTranslate();
  if (Big(unplannedAmount).lt(0)) {
    return (
      <Text variant="meta" color="red">
        {t('collections.overPlanned', {amount: subtractAmounts(0, unplannedAmount), currency})}
      </Text>
    );
  }
  return (
    <Text variant="meta">
      {isPositive(unplannedAmount)
        ? t('collections.notPlanned', {amount: unplannedAmount, currency})
        : t('collections.fullyPlanned', {amount: total, currency})}
    </Text>
  );
}

/** Edits the `installments` of any form that has them. Brings its own FieldGroup. */
export function InstallmentFields<Values extends {installments: Installment[] | null}>({
  control: formControl,
  total,
  currency,
}: PlanTotal & {control: Control<Values>}): ReactNode {
  const t = useTranslate();
  const {fontScale} = useWindowDimensions();
  // Control is invariant in its values, and only `installments` is used here.
  const control = formControl as unknown as Control<FormValues<{installments: Installment[]}>>;
  const {fields, append, remove} = useFieldArray({control, name: 'installments'});
  const installments = useWatch({control, name: 'installments'}) ?? [];
  const unplannedAmount = subtractAmounts(
    total,
    ...installments.map(({amount}) => readTypedNumber(amount)),
  );

  function addInstallment(): void {
    const lastDueDate = installments[installments.length - 1]?.dueDate ?? getToday();
    append(
      {
        dueDate: addDays(lastDueDate, DAYS_BETWEEN_INSTALLMENTS),
        amount: isPositive(unplannedAmount) ? unplannedAmount : null,
      },
      {shouldFocus: false},
    );
  }

  return (
    <FieldGroup>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.installment}>
          <View style={styles.fields}>
            <View style={[styles.date, {flexBasis: MIN_FIELD_WIDTHS.date * fontScale}]}>
              <DateField
                control={control}
                name={`installments.${index}.dueDate`}
                label={t('collections.installmentDue', {position: index + 1})}
              />
            </View>
            <View style={[styles.amount, {flexBasis: MIN_FIELD_WIDTHS.amount * fontScale}]}>
              <DecimalField
                control={control}
                name={`installments.${index}.amount`}
                label={t('collections.installmentAmount', {position: index + 1})}
              />
            </View>
          </View>
          {fields.length > 1 && (
            <View style={styles.removeButton}>
              <IconButton
                icon="close"
                color="muted"
                label={t('collections.removeInstallment', {position: index + 1})}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      <View style={[layout.row, styles.footer]}>
        <PlanSummary total={total} currency={currency} unplannedAmount={unplannedAmount} />
        {fields.length < MAX_INSTALLMENTS && (
          <Button
            variant="link"
            icon="plus"
            label={t('collections.addInstallment')}
            onPress={addInstallment}
          />
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  installment: {flexDirection: 'row'},
  fields: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  date: {flexGrow: 1},
  amount: {flexGrow: 4, minWidth: 0},
  removeButton: {marginTop: spacing.lg, marginRight: -spacing.md},
  footer: {flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -spacing.sm},
});
