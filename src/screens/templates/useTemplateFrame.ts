import type {Template} from '../../../domain/templates/records';
import {useCommand} from '../../api/useCommand';
import type {ScreenFrameProps} from '../../components/frame/Screen';
import {confirmDeletion} from '../../components/overlays/dialogs';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface TemplateFrame extends Pick<ScreenFrameProps, 'title' | 'menu'> {
  onSaved: () => void;
}

/** What the editors of all kinds of template share: the title, deleting, and leaving after a save. */
export function useTemplateFrame({
  id,
  version,
  name,
  kind,
}: Pick<Template, 'id' | 'version' | 'name' | 'kind'>): TemplateFrame {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deleteCommand = useCommand('templates.delete');

  async function deleteTemplate(): Promise<void> {
    const isConfirmed = await confirmDeletion(name, t('templates.deleteMessage'));
    if (isConfirmed && (await deleteCommand.run({id, version})).status === 'done') {
      navigation.goBack();
    }
  }

  return {
    title: name || t(`templates.newTitles.${kind}`),
    menu: [
      version > 0 && {
        icon: 'delete-outline',
        label: t('templates.delete'),
        isDestructive: true,
        onPress: deleteTemplate,
      },
    ],
    onSaved: useGoBackAfterSave(),
  };
}
