import {useState, type ReactNode} from 'react';
import {PRESET_NAMES} from '../../../domain/access/presets';
import {createId} from '../../../domain/core/ids';
import {useApiQuery} from '../../api/useApiQuery';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {OptionPicker} from '../../components/overlays/OptionPicker';
import {QueryView} from '../../components/states/QueryView';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {InviteSheet} from './InviteSheet';
import {MemberList} from './MemberList';
import {RoleList} from './RoleList';
import {TeamList} from './TeamList';
import {TeamSheet} from './TeamSheet';

const SEGMENTS = ['users', 'roles', 'teams'] as const;

export function PeopleScreen({navigation}: ScreenProps<'People'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('company.getPeople', {});
  const exportItem = useExportMenuItem('company.getPeople', {});
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('users');
  const [searchText, setSearchText] = useState('');
  const createSheet = useDisclosure();
  const openSheet = createSheet.isOpen && segment;

  return (
    <Screen
      title={t('access.modules.people')}
      search={
        segment === 'users'
          ? {text: searchText, onChange: setSearchText, placeholder: t('company.searchPlaceholder')}
          : undefined
      }
      menu={[segment === 'users' && exportItem]}>
      <Segments
        options={SEGMENTS.map(value => ({value, label: t(`company.segments.${value}`)}))}
        value={segment}
        onChange={setSegment}
      />
      <QueryView query={query}>
        {people => (
          <>
            {segment === 'users' && (
              <MemberList people={people} searchText={searchText} refetch={query.refetch} />
            )}
            {segment === 'roles' && <RoleList roles={people.roles} />}
            {segment === 'teams' && <TeamList roles={people.roles} />}
            <ActionBar
              actions={[
                {label: t(`company.create.${segment}`), icon: 'plus', onPress: createSheet.open},
              ]}
            />
            {openSheet === 'teams' && (
              <TeamSheet roles={people.roles} onClose={createSheet.close} />
            )}
            {openSheet === 'users' && (
              <InviteSheet roles={people.roles} onClose={createSheet.close} />
            )}
          </>
        )}
      </QueryView>
      {openSheet === 'roles' && (
        <OptionPicker
          title={t('company.startFromPreset')}
          options={PRESET_NAMES.map(preset => ({
            value: preset,
            label: t(`access.presets.${preset}`),
            detail: t(`company.presetSummaries.${preset}`),
          }))}
          onChange={preset => navigation.push('RoleEditor', {id: createId(), preset})}
          onClose={createSheet.close}
        />
      )}
    </Screen>
  );
}
