import {StackActions} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {findSavesOfRecord, type CommandEntry, type OutboxEntry} from '../../cache/outboxEntries';
import {useFlushOutbox, useOutboxEntries} from '../../cache/useOutbox';
import {getQueuedPill} from '../../components/base/commonPills';
import {layout} from '../../components/base/layout';
import {Pill} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {Card} from '../../components/blocks/containers';
import {Facts} from '../../components/blocks/Facts';
import {ButtonRow} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {confirmAction} from '../../components/overlays/dialogs';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {RowList} from '../../components/states/RowList';
import {spacing} from '../../constants/theme';
import {describeRefusal} from '../../locales/describe';
import {formatDateTime} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useLocalData} from '../../store/MemberContext';

function getEntryKind(entry: OutboxEntry): 'photo' | 'draft' | 'followUp' {
  if (entry.kind === 'photo') {
    return 'photo';
  }
  return entry.input.version === undefined ? 'followUp' : 'draft';
}

function EntryCard({entry}: {entry: OutboxEntry}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {outbox} = useLocalData();
  const flushOutbox = useFlushOutbox();
  const entries = useOutboxEntries();
  const kind = getEntryKind(entry);
  const label = entry.kind === 'command' ? entry.label : '';
  const draftEntry = entry.kind === 'command' && kind === 'draft' ? entry : undefined;

  function openEditor(command: CommandEntry): void {
    const isNew = findSavesOfRecord(entries, command).some(save => save.input.version === 0);
    if (command.editorScreen) {
      navigation.dispatch(StackActions.push(command.editorScreen, {id: command.input.id, isNew}));
    }
  }

  async function discardEntry(): Promise<void> {
    if (
      await confirmAction({
        title: t('outbox.discardTitle'),
        message: t('outbox.discardMessage'),
        confirmLabel: t('core.discard'),
        isDestructive: true,
      })
    ) {
      await outbox.discardEntry(entry.requestId);
    }
  }

  return (
    <Card>
      <View style={layout.row}>
        <Text variant="title" numberOfLines={4} selectable style={layout.fill}>
          {label || t(`outbox.kinds.${kind}`)}
        </Text>
        <Pill {...getQueuedPill(entry)} />
      </View>
      <Facts facts={[label && t(`outbox.kinds.${kind}`), formatDateTime(entry.createdAt)]} />
      {entry.kind === 'photo' && <PhotoImage content={entry.file} style={styles.photo} />}
      {entry.refusal && (
        <Text variant="meta" color="red">
          {describeRefusal(entry.refusal)}
        </Text>
      )}
      <ButtonRow
        actions={[
          {label: t('core.discard'), variant: 'danger', onPress: discardEntry},
          entry.refusal && {
            label: t('core.retry'),
            variant: 'outline',
            onPress: () => outbox.requeueEntry(entry).then(flushOutbox),
          },
          draftEntry && {
            label: t(entry.refusal ? 'outbox.fix' : 'core.edit'),
            variant: 'primary',
            onPress: () => openEditor(draftEntry),
          },
        ]}
      />
    </Card>
  );
}

export function UnsentWorkScreen({navigation}: ScreenProps<'UnsentWork'>): ReactNode {
  const t = useTranslate();
  const rows = useOutboxEntries().map(entry => ({id: entry.requestId, entry}));
  return (
    <Screen title={t('account.unsentWork')} background="page">
      <RowList
        source={{data: rows}}
        renderRow={({entry}) => <EntryCard entry={entry} />}
        empty={{
          icon: 'cloud-check-outline',
          message: t('outbox.empty'),
          action: {label: t('core.done'), onPress: () => navigation.goBack()},
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({photo: {width: 104, height: 104, marginVertical: spacing.xs}});
