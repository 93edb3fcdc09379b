import {useState, type ReactNode} from 'react';
import {EXPORT_ENTITIES} from '../../../domain/importExport/exportEntities';
import {canImport, IMPORT_ENTITIES} from '../../../domain/importExport/importEntities';
import {Paragraph} from '../../components/blocks/containers';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {ENTITY_ICONS} from './entityIcons';
import {findUnfilteredList} from './findUnfilteredList';

const SEGMENTS = ['import', 'export'] as const;

export function ImportExportScreen({navigation}: ScreenProps<'ImportExport'>): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const importEntities = IMPORT_ENTITIES.filter(entity => canImport(role, entity));
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    importEntities.length > 0 ? 'import' : 'export',
  );
  return (
    <Screen title={t('access.modules.importExport')}>
      {importEntities.length > 0 && (
        <Segments
          options={SEGMENTS.map(value => ({value, label: t(`importExport.${value}`)}))}
          value={segment}
          onChange={setSegment}
        />
      )}
      <ScrollBody key={segment}>
        <Paragraph>{t(`importExport.${segment}Help`)}</Paragraph>
        {segment === 'import'
          ? importEntities.map(entity => (
              <MenuRow
                key={entity}
                icon={ENTITY_ICONS[entity]}
                label={t(`importExport.entities.${entity}`)}
                detail={t(`importExport.summaries.${entity}`)}
                isLink
                onPress={() => navigation.push('Import', {entity})}
              />
            ))
          : EXPORT_ENTITIES.map(entity => {
              const list = findUnfilteredList(role, entity);
              return (
                list && (
                  <MenuRow
                    key={entity}
                    icon={ENTITY_ICONS[entity]}
                    label={t(`importExport.entities.${entity}`)}
                    isLink
                    onPress={() => navigation.push('Export', {entity, ...list})}
                  />
                )
              );
            })}
      </ScrollBody>
    </Screen>
  );
}
