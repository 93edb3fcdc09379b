import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {StockDoc} from '../../../domain/stockDocs/records';
import {Paragraph} from '../../components/blocks/containers';
import {FormSheet} from '../../components/forms/FormScreen';
import {QuantityRow} from '../../components/forms/QuantityRow';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';

interface ReturnReceiptSheetProps {
  note: Redacted<StockDoc>;
  onClose: () => void;
}

/** Approves a return, with the units of each line that are scrapped instead of restocked. */
export function ReturnReceiptSheet({note, onClose}: ReturnReceiptSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'stockDocs.approve',
    {
      id: note.id,
      version: note.version,
      scrappedLines: note.lines.map(({productId}) => ({productId, quantity: 0})),
    },
    {onSaved: onClose},
  );
  const scrappedLines = useWatch({control: commandForm.control, name: 'scrappedLines'});
  return (
    <FormSheet
      title={t('stockDocs.restockOrScrap')}
      submitLabel={t('stockDocs.approveReceipt')}
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph>{t('stockDocs.restockHelp')}</Paragraph>
      {note.lines.map((line, index) => (
        <QuantityRow
          key={line.productId}
          control={commandForm.control}
          name={`scrappedLines.${index}.quantity`}
          product={line}
          label={t('stockDocs.scrap')}
          limitText={t('stockDocs.restockCount', {
            restocked: Math.max(0, line.quantity - (scrappedLines?.[index]?.quantity || 0)),
            returned: line.quantity,
          })}
        />
      ))}
    </FormSheet>
  );
}
