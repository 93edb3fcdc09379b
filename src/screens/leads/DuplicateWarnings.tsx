import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import type {SaveLeadInput} from '../../../domain/leads/operations';
import {Notice} from '../../components/blocks/Notice';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useDuplicates} from './useDuplicates';

export function DuplicateWarnings({control}: {control: Control<SaveLeadInput>}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const [id, name, email] = useWatch({control, name: ['id', 'name', 'contact.email']});
  return useDuplicates(id, name, email).map(duplicate => (
    <Notice
      key={duplicate.id}
      title={t(`leads.duplicate.${duplicate.collection}`, {name: duplicate.name})}
      detail={t('leads.duplicateHint')}
      onPress={getOpener(duplicate.collection, duplicate.id)}
    />
  ));
}
