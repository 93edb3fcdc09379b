import Big from 'big.js';
import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {getEntryName} from '../../../../domain/company/directory';
import {readTypedNumber} from '../../../../domain/core/decimal';
import {calculateBuildable} from '../../../../domain/planning/buildable';
import type {SavePlanInput} from '../../../../domain/production/planOperations';
import {useApiQuery} from '../../../api/useApiQuery';
import {ListRow} from '../../../components/blocks/ListRow';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {RouteReply} from '../../routes/types';

function ShortageNotice({bom, quantity}: {bom: RouteReply['bom']; quantity: number}): ReactNode {
  const t = useTranslate();
  const buildable = calculateBuildable(
    bom,
    productId => bom.find(line => line.productId === productId)?.available ?? 0,
  );
  if (!buildable || buildable.quantity >= quantity) {
    return null;
  }
  return (
    <Notice
      title={t('planning.requirements.canBuild', buildable)}
      detail={t('production.plan.shortageHelp')}
    />
  );
}

/** The work orders that releasing the plan in the form would generate. */
export function RoutePreview({control}: {control: Control<SavePlanInput>}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const [productId, quantity] = useWatch({control, name: ['productId', 'quantity']});
  const route = useApiQuery('routes.get', productId ? {id: productId} : null).data;
  const openRoute = (): void => navigation.push('RouteDetail', {id: productId});
  if (!route) {
    return null;
  }
  if (route.steps.length === 0) {
    return (
      <Notice
        title={t('production.plan.noRouteTitle')}
        detail={t('production.plan.noRouteHelp')}
        onPress={
          canCall('routes.save') ? () => navigation.push('RouteEditor', {id: productId}) : undefined
        }
      />
    );
  }
  return (
    <>
      <ShortageNotice bom={route.bom} quantity={quantity || 0} />
      <SectionHeading
        icon="source-commit"
        title={t('production.plan.workOrders')}
        count={route.steps.length}
        action={{label: t('production.plan.openRoute'), onPress: openRoute}}
      />
      {route.steps.map((step, index) => {
        const componentCount = route.bom.filter(line => line.stepId === step.id).length;
        const hours = Big(step.minutesPerUnit)
          .times(readTypedNumber(quantity))
          .div(60)
          .round(1, Big.roundUp);
        return (
          <ListRow
            key={step.id}
            title={`${index + 1}. ${step.name}`}
            amount={hours.gt(0) ? t('production.plan.hours', {hours: hours.toFixed()}) : undefined}
            facts={[
              getEntryName(route.workCenters, step.workCenterId),
              componentCount > 0 && t('routes.componentCount', {count: componentCount}),
            ]}
          />
        );
      })}
    </>
  );
}
