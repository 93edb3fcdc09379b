import {useState, type ReactNode} from 'react';
import {EXPORT_ENTITIES} from '../../../domain/importExport/exportEntities';
import {IMPORT_ENTITIES} from '../../../domain/importExport/importEntities';
import {getTemplateFields} from '../../../domain/templates/columnTemplates';
import {EMAIL_ENTITIES} from '../../../domain/templates/emailTemplates';
import {TEMPLATE_KINDS, type Template} from '../../../domain/templates/records';
import {useApiQuery} from '../../api/useApiQuery';
import type {IconName} from '../../components/base/Icon';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {QueryView} from '../../components/states/QueryView';
import {translate, useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {ENTITY_ICONS} from '../importExport/entityIcons';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import type {TemplateType} from '.';

const BUILT_IN_TYPES: TemplateType[] = [
  ...IMPORT_ENTITIES.map(entity => ({kind: 'import' as const, entity})),
  ...EXPORT_ENTITIES.map(entity => ({kind: 'export' as const, entity})),
  ...EMAIL_ENTITIES.map(entity => ({kind: 'email' as const, entity})),
];

function describeEntity({kind, entity}: TemplateType): string {
  return translate(
    kind === 'email' ? `templates.emailEntities.${entity}` : `importExport.entities.${entity}`,
  );
}

function getIcon({kind, entity}: TemplateType): IconName {
  return kind === 'email' ? 'email-outline' : ENTITY_ICONS[entity];
}

export function TemplateListScreen({navigation}: ScreenProps<'TemplateList'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('templates.list', {});
  const [kind, setKind] = useState<Template['kind']>('import');
  const exportItem = useExportMenuItem('templates.list', {kind});
  const newType: TemplateType =
    kind === 'email' ? {kind, entity: 'quote'} : {kind, entity: 'products'};
  return (
    <Screen title={t('access.modules.templates')} menu={[exportItem]}>
      <Segments
        options={TEMPLATE_KINDS.map(value => ({value, label: t(`templates.kinds.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      <QueryView query={{...query, data: query.data?.filter(template => template.kind === kind)}}>
        {templates => (
          <ScrollBody key={kind} onRefresh={query.refetch}>
            <SectionHeading
              icon="file-table-outline"
              title={t('templates.own')}
              count={templates.length}
            />
            {templates.length === 0 && <Paragraph>{t(`templates.emptyHelp.${kind}`)}</Paragraph>}
            {templates.map(template => (
              <MenuRow
                key={template.id}
                icon={getIcon(template)}
                label={template.name}
                detail={describeEntity(template)}
                isLink
                onPress={() => navigation.push('TemplateEditor', {id: template.id})}
              />
            ))}
            <SectionHeading icon="shape-outline" title={t('templates.builtIn')} />
            <Paragraph>{t('templates.builtInHelp')}</Paragraph>
            {BUILT_IN_TYPES.filter(type => type.kind === kind).map(type => (
              <MenuRow
                key={type.entity}
                icon={getIcon(type)}
                label={describeEntity(type)}
                detail={
                  type.kind === 'email'
                    ? t('templates.bothLanguages')
                    : t('templates.columnCount', {count: getTemplateFields(type).length})
                }
                isLink
                onPress={() => navigation.push('TemplateEditor', type)}
              />
            ))}
          </ScrollBody>
        )}
      </QueryView>
      <ActionBar
        actions={[
          {
            label: t('templates.create'),
            icon: 'plus',
            onPress: () => navigation.push('TemplateEditor', newType),
          },
        ]}
      />
    </Screen>
  );
}
