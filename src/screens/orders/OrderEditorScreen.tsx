import type {ReactNode} from 'react';
import {toLineInput} from '../../../domain/quotes/lineInputs';
import {useApiQuery} from '../../api/useApiQuery';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {SalesEditor} from '../quotes/editor/SalesEditor';
import {getSourceInput, useInitialHeader} from '../quotes/editor/useInitialHeader';

export function OrderEditorScreen({
  navigation,
  route: {params},
}: ScreenProps<'OrderEditor'>): ReactNode {
  const t = useTranslate();
  const {data, error, refetch} = useApiQuery('orders.get', getSourceInput(params));
  const source = data?.order;
  const header = useInitialHeader(params, {data: source, error, refetch});
  const stored = params.copyOfId ? undefined : source;
  const title = stored ? t('orders.detailTitle', {number: stored.number}) : t('orders.new');

  function openSavedOrder(id: string, shouldCloseDeal: boolean): void {
    if (stored) {
      navigation.popTo('OrderDetail', {id});
    } else {
      navigation.replace('OrderDetail', {id});
    }
    if (shouldCloseDeal) {
      navigation.push('CloseDeal', {orderId: id});
    }
  }

  return (
    <QueryScreen title={title} query={header}>
      {headerValues => (
        <SalesEditor
          command="orders.save"
          title={title}
          values={{...headerValues, lines: source?.lines.map(toLineInput) ?? []}}
          storedCustomerName={source?.customerName}
          proceedLabel={t('orders.closeDeal')}
          onSaved={openSavedOrder}
        />
      )}
    </QueryScreen>
  );
}
