import {round} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {WorkCenterLoad} from '../../../domain/planning/schedule';
import {BarRow} from '../../components/blocks/bars';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {useAccess} from '../../hooks/useAccess';
import {formatPercent} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface WorkCenterLoadsProps {
  loads: readonly WorkCenterLoad[];
  onSelect: (workCenterId: string) => void;
}

export function WorkCenterLoads({loads, onSelect}: WorkCenterLoadsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeading
        icon="chart-gantt"
        title={t('planning.loadTitle')}
        action={
          useAccess().canCall('routes.saveWorkshop') && {
            label: t('planning.capacity'),
            onPress: () => navigation.push('WorkshopSettings'),
          }
        }
      />
      {loads.length === 0 && <Paragraph>{t('routes.workshop.workCentersHelp')}</Paragraph>}
      {loads.map(({id, name, requiredMinutes, capacityMinutes}) => (
        <BarRow
          key={id}
          label={t('planning.loadLabel', {
            name,
            requiredHours: round(requiredMinutes / 60, 1),
            capacityHours: round(capacityMinutes / 60, 1),
          })}
          value={formatPercent(round((100 * requiredMinutes) / capacityMinutes))}
          fraction={requiredMinutes / capacityMinutes}
          color={requiredMinutes > capacityMinutes ? 'red' : 'navy'}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}
