import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {Strip, StripItem} from '../../../components/frame/Strip';
import {useTranslate} from '../../../locales/i18n';
import {describeIncoterm} from '../../orders/salesText';
import type {EditorState} from './useEditorState';

export function EditorStrips({editor}: {editor: EditorState}): ReactNode {
  const t = useTranslate();
  const {baseCurrency, currency, exchangeRate} = editor.pricing;
  const [incoterm, incotermPlace] = useWatch({
    control: editor.form.control,
    name: ['incoterm', 'incotermPlace'],
  });
  const rateLabel = exchangeRate
    ? t('orders.currencyAtRate', {currency, rate: exchangeRate})
    : t('quotes.editor.setRate', {currency});
  return (
    <>
      <Strip>
        <StripItem
          icon="account-outline"
          label={editor.customerName ?? t('customers.choose')}
          trailingIcon="magnify"
          onPress={() => editor.setOverlay('customer')}
        />
      </Strip>
      <Strip>
        <StripItem
          icon="currency-usd"
          label={currency === baseCurrency ? currency : rateLabel}
          trailingIcon="chevron-down"
          onPress={() => editor.setOverlay('currency')}
        />
        <StripItem
          icon="ferry"
          label={describeIncoterm({incoterm, incotermPlace})}
          trailingIcon="chevron-down"
          onPress={() => editor.setOverlay('terms')}
        />
      </Strip>
    </>
  );
}
