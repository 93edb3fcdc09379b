import {useState, type ReactNode} from 'react';
import type {StatementInput} from '../../../domain/collections/operations';
import type {Language} from '../../../domain/core/languages';
import {useApi} from '../../api/ApiClient';
import {ActionBar} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {Sheet} from '../../components/overlays/Sheet';
import {useTranslate} from '../../locales/i18n';
import {LanguageInput} from './LanguageInput';
import {useFileSharing} from './useFileSharing';

interface StatementSheetProps {
  statement: StatementInput;
  onClose: () => void;
}

export function StatementSheet({statement, onClose}: StatementSheetProps): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const [language, setLanguage] = useState<Language>('en');
  const {getButton, errorMessage} = useFileSharing(
    async format => ({
      attachment: await api.call('documents.renderStatement', {...statement, format, language}),
    }),
    onClose,
  );
  return (
    <Sheet
      title={t('collections.statement.share')}
      onClose={onClose}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          actions={[{...getButton('xlsx'), variant: 'secondary'}, getButton('pdf')]}
        />
      }>
      <FieldGroup>
        <LanguageInput value={language} onChange={setLanguage} />
      </FieldGroup>
    </Sheet>
  );
}
