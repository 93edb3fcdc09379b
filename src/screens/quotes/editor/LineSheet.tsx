import type {ReactNode} from 'react';
import type {LastPrice} from '../../../../domain/orders/customerInsight';
import type {Pricing} from '../../../../domain/quotes/priceList';
import {DetailList} from '../../../components/blocks/DetailList';
import {ActionBar} from '../../../components/frame/ActionBar';
import {ProductStrip} from '../../../components/frame/Strip';
import {MenuRow} from '../../../components/overlays/MenuSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatDate, formatPrice, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {ProductPicker} from '../../products/ProductPicker';
import type {EditorForm} from './editorValues';
import {LineFields} from './LineFields';
import type {EditorLines, LineEntry} from './useEditorLines';

interface LineSheetProps {
  form: EditorForm;
  lines: EditorLines;
  entry: LineEntry;
  pricing: Pricing;
  lastPrice: LastPrice | undefined;
  /** Only a quote can list a line as not offered. */
  canDecline: boolean;
  /** Opens another line, or closes the sheet when `lineId` is undefined. */
  onOpenLine: (lineId?: string) => void;
}

export function LineSheet({
  form,
  lines,
  entry,
  pricing,
  lastPrice,
  canDecline,
  onOpenLine,
}: LineSheetProps): ReactNode {
  const t = useTranslate();
  const picker = useDisclosure();
  const {index, product} = entry;
  const buyerPartNumber = form.getValues(`lines.${index}.buyerPartNumber`);
  const title =
    buyerPartNumber ||
    t('quotes.line.title', {position: index + 1, lineCount: lines.entries.length});
  const nextEntry = lines.entries.slice(index + 1).find(other => other.product);
  const closeSheet = (): void => onOpenLine();

  function removeLine(): void {
    closeSheet();
    lines.removeLines([entry]);
  }

  function declineLine(): void {
    closeSheet();
    lines.declineLine(entry);
  }

  async function finishLine(nextLineId?: string): Promise<void> {
    if (!form.getValues(`lines.${index}.discountPercent`)) {
      form.setValue(`lines.${index}.discountPercent`, '0');
    }
    if (await form.trigger(`lines.${index}`)) {
      lines.confirmQuantity(entry);
      onOpenLine(nextLineId);
    }
  }

  const declineRow = canDecline && buyerPartNumber !== '' && !entry.isDeclined && (
    <MenuRow icon="cancel" label={t('quotes.line.decline')} onPress={declineLine} />
  );
  if (picker.isOpen) {
    return (
      <ProductPicker
        title={title}
        onClose={picker.close}
        onPick={picked => lines.matchLine(entry, picked)}
      />
    );
  }
  if (!product) {
    return (
      <Sheet title={title} onClose={closeSheet}>
        <MenuRow icon="magnify" label={t('quotes.line.matchByHand')} onPress={picker.open} />
        {declineRow}
        <MenuRow
          icon="delete-outline"
          label={t('quotes.line.remove')}
          onPress={removeLine}
          isDestructive
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <ActionBar
          disc={{icon: 'delete-outline', label: t('quotes.line.remove'), onPress: removeLine}}
          actions={[
            {
              label: t('core.done'),
              variant: nextEntry ? 'secondary' : 'commit',
              onPress: () => finishLine(),
            },
            nextEntry && {label: t('quotes.line.next'), onPress: () => finishLine(nextEntry.id)},
          ]}
        />
      }>
      <ProductStrip sku={product.sku} name={product.name} onPress={picker.open} />
      <LineFields key={entry.id} form={form} index={index} product={product} pricing={pricing} />
      <DetailList
        details={[
          {label: t('quotes.line.available'), value: formatUnits(product.available, product.unit)},
          lastPrice && {
            label: t('quotes.line.lastPrice'),
            value: `${formatPrice(lastPrice.unitPrice, lastPrice.currency)} · ${lastPrice.number} · ${formatDate(lastPrice.date)}`,
          },
          product.unitCost !== undefined && {
            label: t('orders.unitCost'),
            value: formatPrice(product.unitCost, pricing.baseCurrency),
          },
        ]}
      />
      {declineRow}
    </Sheet>
  );
}
