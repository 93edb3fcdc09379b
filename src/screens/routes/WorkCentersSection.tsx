import {round} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {createId} from '../../../domain/core/ids';
import {upsertById} from '../../../domain/core/upsertById';
import {DEFAULT_MINUTES_PER_DAY} from '../../../domain/planning/schedule';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import type {WorkCenter} from '../../../domain/routes/records';
import {workCenterSchema, type VersionedWorkshop} from '../../../domain/routes/schemas';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {IntegerField, TextField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useTranslate} from '../../locales/i18n';
import {EntrySheet, type EntryCallbacks} from './EntrySheet';
import {getAddAction} from './getAddAction';

interface WorkCenterSheetProps extends EntryCallbacks<WorkCenter> {
  center: WorkCenter;
  otherCenters: readonly WorkCenter[];
}

function WorkCenterSheet({
  center,
  otherCenters,
  onSubmit,
  ...callbacks
}: WorkCenterSheetProps): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(workCenterSchema, center);

  function submitCenter(values: WorkCenter): void {
    if (otherCenters.some(({name}) => name === values.name)) {
      form.setError('name', {message: t('core.validation.unique')});
    } else {
      onSubmit(values);
    }
  }

  return (
    <EntrySheet
      {...callbacks}
      title={t('routes.editor.workCenter')}
      form={form}
      onSubmit={submitCenter}>
      <FieldGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('core.name')}
          autoFocus={center.name === ''}
        />
        <IntegerField
          control={form.control}
          name="minutesPerDay"
          label={t('routes.workshop.minutesPerDay')}
          hint={t('routes.workshop.capacityHint')}
        />
      </FieldGroup>
    </EntrySheet>
  );
}

export function WorkCentersSection({control}: {control: Control<VersionedWorkshop>}): ReactNode {
  const t = useTranslate();
  const {value: centers, onChange} = useController({control, name: 'workCenters'}).field;
  const [editedCenter, setEditedCenter] = useState<WorkCenter | null>(null);
  const otherCenters = centers.filter(({id}) => id !== editedCenter?.id);

  function applyCenters(newCenters: WorkCenter[]): void {
    onChange(newCenters);
    setEditedCenter(null);
  }

  return (
    <>
      <SectionHeading
        icon="cog-outline"
        title={t('routes.workshop.workCenters')}
        count={centers.length}
        action={getAddAction(centers.length, ROUTE_LIMITS.workCenters, {
          label: t('routes.workshop.addWorkCenter'),
          onPress: () =>
            setEditedCenter({id: createId(), name: '', minutesPerDay: DEFAULT_MINUTES_PER_DAY}),
        })}
      />
      {centers.length === 0 && <Paragraph>{t('routes.workshop.workCentersHelp')}</Paragraph>}
      {centers.map(center => (
        <ListRow
          key={center.id}
          title={center.name}
          amount={t('routes.workshop.hoursPerDay', {hours: round(center.minutesPerDay / 60, 1)})}
          onPress={() => setEditedCenter(center)}
        />
      ))}
      {editedCenter && (
        <WorkCenterSheet
          center={editedCenter}
          otherCenters={otherCenters}
          onSubmit={center => applyCenters(upsertById(centers, center))}
          onRemove={
            otherCenters.length < centers.length ? () => applyCenters(otherCenters) : undefined
          }
          onClose={() => setEditedCenter(null)}
        />
      )}
    </>
  );
}
