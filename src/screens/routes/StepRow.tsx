import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getEntryName} from '../../../domain/company/directory';
import type {WorkCenter} from '../../../domain/routes/records';
import type {RouteStepInput} from '../../../domain/routes/schemas';
import {Text} from '../../components/base/Text';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {colors, radius, spacing} from '../../constants/theme';
import {formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface StepRowProps extends Pick<ListRowProps, 'onPress' | 'trailing' | 'footer'> {
  step: RouteStepInput;
  index: number;
  workCenters: readonly WorkCenter[];
}

export function StepRow({step, index, workCenters, ...rowProps}: StepRowProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const inspectionLabel = step.aql ? t('routes.aqlLevel', {aql: step.aql}) : t('routes.inspected');
  return (
    <ListRow
      {...rowProps}
      title={step.name}
      amount={step.laborRate && formatPrice(step.laborRate, baseCurrency)}
      facts={[
        getEntryName(workCenters, step.workCenterId),
        t('routes.minutes', {minutes: step.minutesPerUnit}),
        step.checks.length > 0 && t('routes.checkCount', {count: step.checks.length}),
      ]}
      pill={
        step.needsInspection
          ? {label: inspectionLabel, tone: 'info'}
          : {label: t('routes.notInspected'), tone: 'neutral'}
      }
      leading={
        <View style={styles.disc}>
          <Text variant="title" color="white">
            {index + 1}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
});
