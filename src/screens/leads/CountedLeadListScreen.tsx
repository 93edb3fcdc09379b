import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {usePagedQuery} from '../../api/usePagedQuery';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {describeChannel} from '../customers/channelOptions';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {LeadRow} from './LeadRow';

/** The leads behind one figure of an analysis. */
export function CountedLeadListScreen({
  navigation,
  route: {params},
}: ScreenProps<'CountedLeadList'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const leads = usePagedQuery('leads.listCounted', params);
  const exportItem = useExportMenuItem('leads.listCounted', params);
  const stage = params.dateField === 'convertedDate' ? 'converted' : params.stage;
  const filterLabels = compact([
    stage && t(`leads.stages.${stage}`),
    params.channel && describeChannel(params.channel),
    getEntryName(company.members, params.ownerId),
  ]);
  return (
    <Screen title={t('access.modules.leads')} menu={[exportItem]}>
      <Strip>
        <StripItem icon="filter-variant" label={filterLabels.join(' · ')} />
        <PeriodFilter value={params.period} onChange={period => navigation.setParams({period})} />
      </Strip>
      <RowList
        source={leads}
        empty={{icon: 'account-search-outline', message: t('leads.noneInPeriod')}}
        renderRow={lead => <LeadRow lead={lead} />}
      />
    </Screen>
  );
}
