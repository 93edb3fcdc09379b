import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {Template} from '../../../domain/templates/records';
import {FormScreen} from '../../components/forms/FormScreen';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import type {CommandForm} from '../../hooks/useCommandForm';
import {useDeleteMenuItem} from '../../hooks/useDeleteMenuItem';
import {useTranslate} from '../../locales/i18n';

interface TemplateFormScreenProps<Values extends FieldValues> {
  template: Pick<Template, 'id' | 'version' | 'name' | 'kind'>;
  commandForm: CommandForm<Values>;
  menu?: MenuItem[];
  children: ReactNode;
}

/** The frame of every kind of template editor. */
export function TemplateFormScreen<Values extends FieldValues>({
  template,
  commandForm,
  menu = [],
  children,
}: TemplateFormScreenProps<Values>): ReactNode {
  const t = useTranslate();
  const deleteItem = useDeleteMenuItem('templates.delete', {
    record: template,
    label: t('templates.delete'),
    message: t('templates.deleteMessage'),
    commandForm,
  });
  return (
    <FormScreen
      title={template.name || t(`templates.newTitles.${template.kind}`)}
      commandForm={commandForm}
      menu={[...menu, deleteItem]}>
      {children}
    </FormScreen>
  );
}
