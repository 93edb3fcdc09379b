import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OrderBalance} from '../../../domain/collections/orderBalance';
import {convertToCents, isPositive, sumAmounts} from '../../../domain/core/decimal';
import {getOutstanding} from '../../../domain/orders/progress';
import {layout} from '../../components/base/layout';
import {ProgressBar} from '../../components/blocks/bars';
import {Paragraph} from '../../components/blocks/containers';
import {Figures} from '../../components/blocks/Figures';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

export function OrderBalanceFigures({order}: {order: OrderBalance}): ReactNode {
  const t = useTranslate();
  const {currency, total, collected, bankFees, writtenOff} = order;
  const allowance = sumAmounts([bankFees, writtenOff]);
  return (
    <>
      <Figures
        figures={[
          {label: t('collections.orderTotal'), value: formatMoney(total, currency)},
          {
            label: t('collections.collected'),
            value: formatMoney(collected, currency),
            color: isPositive(collected) ? 'green' : undefined,
          },
          {
            label: t('collections.outstanding'),
            value: formatMoney(getOutstanding(order), currency),
          },
        ]}
      />
      <View style={layout.block}>
        <ProgressBar
          total={convertToCents(total)}
          segments={[
            {value: convertToCents(collected), color: 'green'},
            {value: convertToCents(allowance), color: 'progress'},
          ]}
        />
      </View>
      {isPositive(allowance) && (
        <Paragraph>{t('collections.allowance', {amount: allowance, currency})}</Paragraph>
      )}
    </>
  );
}
