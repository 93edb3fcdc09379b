import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {LIMITS} from '../../../domain/core/limits';
import type {SaveLeadInput} from '../../../domain/leads/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {Notice} from '../../components/blocks/Notice';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

const CHECK_DELAY_MS = 600;

export function DuplicateWarnings({control}: {control: Control<SaveLeadInput>}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const [leadId, typedName, typedEmail = ''] = useWatch({
    control,
    name: ['id', 'name', 'contact.email'],
  });
  const name = useDebouncedValue(typedName.slice(0, LIMITS.nameLength), CHECK_DELAY_MS);
  const email = useDebouncedValue(typedEmail.slice(0, LIMITS.nameLength), CHECK_DELAY_MS);
  const duplicates = useApiQuery('leads.findDuplicates', name || email ? {name, email} : null);
  return duplicates.data
    ?.filter(duplicate => duplicate.id !== leadId)
    .map(duplicate => (
      <Notice
        key={duplicate.id}
        title={t(`leads.duplicate.${duplicate.collection}`, {name: duplicate.name})}
        detail={t('leads.duplicateHint')}
        onPress={getOpener(duplicate.collection, duplicate.id)}
      />
    ));
}
