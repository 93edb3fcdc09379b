import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getEntryName} from '../../../domain/company/directory';
import type {Page} from '../../../domain/core/inputs';
import type {
  FollowUp,
  FollowUpCollection,
  FollowUpFields,
  FollowUpMethod,
} from '../../../domain/leads/followUps';
import {usePagedQuery} from '../../api/usePagedQuery';
import {useQueuedInputs} from '../../cache/useOutbox';
import {Button} from '../../components/base/Button';
import {getQueuedPill} from '../../components/base/commonPills';
import {Icon, type IconName} from '../../components/base/Icon';
import {layout} from '../../components/base/layout';
import {Pill, type PillProps} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {Paragraph} from '../../components/blocks/containers';
import {Facts} from '../../components/blocks/Facts';
import {colors, radius, spacing} from '../../constants/theme';
import {formatDate} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

const METHOD_ICONS: Record<FollowUpMethod, IconName> = {
  call: 'phone-outline',
  email: 'email-outline',
  message: 'message-text-outline',
  meeting: 'account-multiple-outline',
};

interface TimelineEntryProps {
  followUp: FollowUpFields;
  authorName: string;
  pill?: PillProps;
  isOldest?: boolean;
}

function TimelineEntry({
  followUp: {method, date, note, nextDate},
  authorName,
  pill,
  isOldest,
}: TimelineEntryProps): ReactNode {
  const t = useTranslate();
  return (
    <View testID="list-row" style={[layout.gutter, styles.entry]}>
      <View style={styles.rail}>
        <View style={styles.disc}>
          <Icon name={METHOD_ICONS[method]} color="navy" />
        </View>
        {!isOldest && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={layout.row}>
          <Text variant="title" style={layout.fill}>
            {t(`leads.methods.${method}`)}
          </Text>
          {pill && <Pill {...pill} />}
          <Text variant="meta">{formatDate(date)}</Text>
        </View>
        <Text selectable>{note}</Text>
        <Facts facts={[authorName, nextDate && t('leads.nextOn', {date: nextDate})]} />
      </View>
    </View>
  );
}

interface FollowUpTimelineProps {
  collection: FollowUpCollection;
  id: string;
  /** Absent while the record itself is still queued. */
  firstPage?: Page<FollowUp>;
}

/** Newest first, under the follow-ups that still wait in the offline queue. */
export function FollowUpTimeline({collection, id, firstPage}: FollowUpTimelineProps): ReactNode {
  const t = useTranslate();
  const {company, user} = useCaller();
  const pages = usePagedQuery(
    'leads.listFollowUps',
    firstPage?.nextCursor ? {collection, id} : null,
  );
  const queued = useQueuedInputs(`${collection}.addFollowUp`)
    .filter(entry => entry.input.id === id)
    .reverse();
  const followUps = pages.data ?? firstPage?.rows ?? [];
  return (
    <View style={styles.timeline}>
      {queued.map(entry => (
        <TimelineEntry
          key={entry.requestId}
          followUp={entry.input}
          authorName={user.name}
          pill={getQueuedPill(entry)}
        />
      ))}
      {followUps.map((followUp, index) => (
        <TimelineEntry
          key={followUp.id}
          followUp={followUp}
          authorName={getEntryName(company.members, followUp.byId)}
          isOldest={index === followUps.length - 1}
        />
      ))}
      {queued.length + followUps.length === 0 && <Paragraph>{t('leads.noFollowUps')}</Paragraph>}
      {pages.hasNextPage && (
        <Button variant="link" label={t('core.showMore')} onPress={pages.loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {marginTop: spacing.md},
  entry: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center'},
  disc: {padding: 7, borderRadius: radius.round, backgroundColor: colors.strip},
  line: {flex: 1, width: 2, backgroundColor: colors.strip},
  content: {flex: 1, gap: spacing.xs, paddingTop: 6, paddingBottom: spacing.gutter},
});
