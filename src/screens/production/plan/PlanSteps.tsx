import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import type {PlanDetail, StepRow} from '../../../../domain/production/replies';
import {getDuePill} from '../../../components/base/commonPills';
import {Icon} from '../../../components/base/Icon';
import {layout} from '../../../components/base/layout';
import {Pill} from '../../../components/base/Pill';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/base/Touchable';
import {ProgressBar} from '../../../components/blocks/bars';
import {Facts} from '../../../components/blocks/Facts';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {colors, radius, spacing} from '../../../constants/theme';
import {formatReference} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {describeStepCounts, getWorkOrderPill} from '../productionText';

const MARKER_SIZE = 26;

interface StepMarkerProps {
  step: Redacted<StepRow>;
  position: number;
  isLast: boolean;
}

function StepMarker({step, position, isLast}: StepMarkerProps): ReactNode {
  const isDone = step.status === 'inspected';
  const isActive = step.readyQuantity + step.awaitingInspectionQuantity > 0;
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.marker, isActive && styles.activeMarker, isDone && styles.doneMarker]}>
        {isDone ? (
          <Icon name="check" size={16} color="white" />
        ) : (
          <Text variant="title" maxFontSizeMultiplier={1}>
            {position}
          </Text>
        )}
      </View>
      {!isLast && <View style={styles.connector} />}
    </View>
  );
}

/** The plan's work orders as a timeline. */
export function PlanSteps({plan}: {plan: Redacted<PlanDetail>}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  return (
    <>
      <SectionHeading
        icon="source-commit"
        title={t('production.plan.route')}
        count={plan.steps.length}
        action={{
          label: plan.endedDate
            ? t('core.dueOn', {date: plan.dueDate})
            : getDuePill(plan.dueDate).label,
        }}
      />
      {plan.steps.map((step, index) => (
        <Touchable
          key={step.id}
          testID="list-row"
          onPress={getOpener('workOrders', step.workOrderId)}
          style={[layout.gutter, styles.step, index === 0 && styles.firstStep]}>
          <StepMarker step={step} position={index + 1} isLast={index === plan.steps.length - 1} />
          <View style={styles.body}>
            <View style={layout.row}>
              <Text variant="title" style={layout.fill}>
                {step.name}
              </Text>
              <Pill {...getWorkOrderPill(step.status)} />
            </View>
            <Facts
              facts={[
                formatReference(step.workOrderNumber),
                getEntryName(company.members, step.assigneeId),
                ...describeStepCounts(step),
              ]}
            />
            <ProgressBar
              total={plan.quantity}
              segments={[
                {value: step.passedQuantity, color: 'navy'},
                {value: step.awaitingInspectionQuantity, color: 'progress'},
                {value: step.awaitingReworkQuantity, color: 'accent'},
                {value: step.scrappedQuantity, color: 'red'},
              ]}
            />
          </View>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: spacing.md},
  firstStep: {marginTop: spacing.md},
  body: {flex: 1, gap: spacing.xs, paddingBottom: spacing.gutter},
  rail: {alignItems: 'center'},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.strip,
  },
  activeMarker: {backgroundColor: colors.accent},
  doneMarker: {backgroundColor: colors.navy},
  connector: {flex: 1, width: 2, backgroundColor: colors.stripRule},
});
