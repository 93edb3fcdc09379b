import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {VersionedWorkshop} from '../../../domain/routes/schemas';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {Grid} from '../../components/blocks/Grid';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {FormScreen} from '../../components/forms/FormScreen';
import {Checkbox} from '../../components/inputs/toggles';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import {DefectReasonsSection} from './DefectReasonsSection';
import {WorkCentersSection} from './WorkCentersSection';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

function WorkingDaysSection({control}: {control: Control<VersionedWorkshop>}): ReactNode {
  const t = useTranslate();
  const {field, fieldState} = useController({control, name: 'workingWeekdays'});
  return (
    <>
      <SectionHeading icon="calendar-week" title={t('routes.workshop.workingDays')} />
      <Grid minCellWidth={72} gap={0}>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <Checkbox
            key={weekday}
            label={t(`routes.workshop.weekdays.${weekday}`)}
            value={field.value.includes(weekday)}
            onChange={() => field.onChange(xor(field.value, [weekday]))}
          />
        ))}
      </Grid>
      {fieldState.error && <Paragraph color="red">{fieldState.error.message}</Paragraph>}
    </>
  );
}

function WorkshopForm({workshop}: {workshop: VersionedWorkshop}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm('routes.saveWorkshop', workshop, {
    onSaved: useGoBackAfterSave(),
  });
  return (
    <FormScreen title={t('routes.workshop.title')} commandForm={commandForm}>
      <WorkCentersSection control={commandForm.control} />
      <WorkingDaysSection control={commandForm.control} />
      <DefectReasonsSection control={commandForm.control} />
    </FormScreen>
  );
}

export function WorkshopSettingsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <QueryScreen title={t('routes.workshop.title')} query={useApiQuery('routes.getWorkshop', {})}>
      {workshop => <WorkshopForm workshop={workshop} />}
    </QueryScreen>
  );
}
