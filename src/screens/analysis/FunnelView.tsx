import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Period} from '../../../domain/core/dates';
import type {CountedLeadFilters} from '../../../domain/leads/operations';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {BarRow} from '../../components/blocks/bars';
import {createBarScale} from '../../components/blocks/barScale';
import {formatCardMoney} from '../../components/blocks/cardMoney';
import {Paragraph} from '../../components/blocks/containers';
import {FigureCards} from '../../components/blocks/Figures';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney, formatNumber, formatPercent} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describeChannel} from '../customers/channelOptions';

interface ChartProps {
  funnel: Reply<'analysis.getFunnel'>;
  /** Returns undefined for a role without Leads. */
  getLeadsOpener: (
    filters: Pick<CountedLeadFilters, 'stage' | 'channel'>,
  ) => (() => void) | undefined;
}

function StageChart({funnel: {stages, total, channels}, getLeadsOpener}: ChartProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <FigureCards
        cards={[
          {
            label: t('analysis.newLeads'),
            value: formatNumber(total.leadCount),
            caption: t('analysis.channelCount', {count: channels.length}),
          },
          {
            label: t('analysis.conversion'),
            value: formatPercent(total.convertedPercent),
            caption: t('analysis.convertedCount', {count: total.convertedCount}),
          },
        ]}
      />
      <SectionHeading icon="filter-outline" title={t('analysis.stagesReached')} />
      {stages.map(({stage, leadCount, nextStagePercent}) => (
        <BarRow
          key={stage}
          label={t(`leads.stages.${stage}`)}
          value={formatNumber(leadCount)}
          fraction={leadCount / total.leadCount}
          color={stage === 'converted' ? 'green' : 'navy'}
          detail={
            stage === 'converted'
              ? undefined
              : t(`analysis.nextStageRate.${stage}`, {rate: formatPercent(nextStagePercent)})
          }
          onPress={getLeadsOpener({stage})}
        />
      ))}
      <Paragraph>{t('analysis.funnelHelp')}</Paragraph>
    </>
  );
}

function ChannelChart({funnel: {total, channels}, getLeadsOpener}: ChartProps): ReactNode {
  const t = useTranslate();
  const currency = useCaller().company.baseCurrency;
  const hasSpend = total.spend !== undefined;
  const getBarValue = (figures: typeof total): string | number =>
    hasSpend ? (figures.spendPerCustomer ?? 0) : figures.leadCount;
  const getFraction = createBarScale(channels.map(getBarValue));
  return (
    <>
      <FigureCards
        cards={[
          hasSpend && {
            label: t('analysis.spend'),
            value: formatCardMoney(total.spend, currency),
            caption: t('analysis.leadCount', {count: total.leadCount}),
          },
          hasSpend && {
            label: t('analysis.spendPerCustomer'),
            value: formatCardMoney(total.spendPerCustomer, currency),
            caption: t('analysis.convertedCount', {count: total.convertedCount}),
          },
        ]}
      />
      <SectionHeading
        icon="bullhorn-outline"
        title={t(hasSpend ? 'analysis.spendByChannel' : 'analysis.leadsByChannel')}
      />
      {channels.map(figures => (
        <BarRow
          key={figures.channel}
          label={describeChannel(figures.channel)}
          value={
            hasSpend
              ? formatMoney(figures.spendPerCustomer, currency)
              : formatNumber(figures.leadCount)
          }
          fraction={getFraction(getBarValue(figures))}
          detail={compact([
            t('analysis.convertedOfLeads', {
              converted: figures.convertedCount,
              count: figures.leadCount,
            }),
            hasSpend && t('analysis.spent', {amount: figures.spend, currency}),
          ]).join(' · ')}
          onPress={getLeadsOpener({channel: figures.channel})}
        />
      ))}
    </>
  );
}

export function FunnelView({
  period,
  chart,
}: {
  period: Period;
  chart: 'funnel' | 'channels';
}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const query = useApiQuery('analysis.getFunnel', {period});
  const Chart = chart === 'funnel' ? StageChart : ChannelChart;
  const getLeadsOpener: ChartProps['getLeadsOpener'] = filters =>
    canCall('leads.listCounted')
      ? () => navigation.push('CountedLeadList', {period, dateField: 'createdDate', ...filters})
      : undefined;
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {funnel =>
          funnel.total.leadCount > 0 ? (
            <Chart funnel={funnel} getLeadsOpener={getLeadsOpener} />
          ) : (
            <EmptyState
              icon="filter-outline"
              message={t('analysis.noLeads')}
              action={
                canCall('leads.save') && {
                  label: t('leads.add'),
                  onPress: () => navigation.push('LeadForm', {}),
                }
              }
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
