import {useState, type ReactNode} from 'react';
import type {LastPrice} from '../../../../domain/orders/customerInsight';
import {MATCH_STATUSES, type MatchStatus} from '../../../../domain/quotes/inquiry/matchInquiry';
import type {Pricing} from '../../../../domain/quotes/priceList';
import {Button} from '../../../components/base/Button';
import {layout} from '../../../components/base/layout';
import {Segments} from '../../../components/blocks/Segments';
import {RowList} from '../../../components/states/RowList';
import {useTranslate} from '../../../locales/i18n';
import {EditorLineRow} from './EditorLineRow';
import type {EditorControl} from './editorValues';
import type {EditorLines, LineEntry} from './useEditorLines';

interface EditorLineListProps {
  control: EditorControl;
  lines: EditorLines;
  pricing: Pricing;
  getLastPrice: (entry: LineEntry) => LastPrice | undefined;
  /** Must be stable, or every row renders with the list. */
  onOpenLine: (lineId: string) => void;
  header: ReactNode;
  footer?: ReactNode;
  onAddProducts: () => void;
  onPaste: () => void;
}

export function EditorLineList({
  control,
  lines,
  pricing,
  getLastPrice,
  onOpenLine,
  header,
  footer,
  onAddProducts,
  onPaste,
}: EditorLineListProps): ReactNode {
  const t = useTranslate();
  const [filter, setFilter] = useState<MatchStatus | 'all'>('all');
  const selectEntries = (status: MatchStatus | 'all'): LineEntry[] =>
    lines.entries.filter(entry => status === 'all' || entry.status === status);
  const hasUnmatchedLines = lines.entries.some(entry => entry.status !== 'matched');
  if (filter !== 'all' && !hasUnmatchedLines) {
    setFilter('all');
  }

  return (
    <RowList
      source={{data: selectEntries(filter)}}
      renderRow={entry => (
        <EditorLineRow
          control={control}
          entry={entry}
          pricing={pricing}
          lastPrice={getLastPrice(entry)}
          onOpen={onOpenLine}
          onMatch={lines.matchLine}
        />
      )}
      empty={
        filter === 'all'
          ? {
              icon: 'clipboard-text-outline',
              message: t('quotes.editor.empty'),
              action: {
                label: t('quotes.editor.pasteList'),
                icon: 'content-paste',
                onPress: onPaste,
              },
            }
          : {icon: 'check-circle-outline', message: t('quotes.editor.emptySegment')}
      }
      header={
        <>
          {header}
          {hasUnmatchedLines && (
            <Segments
              value={filter}
              onChange={setFilter}
              options={(['all', ...MATCH_STATUSES] as const).map(status => ({
                value: status,
                label: `${t(`quotes.matchStatuses.${status}`)} ${selectEntries(status).length}`,
              }))}
            />
          )}
        </>
      }
      footer={
        <>
          <Button
            variant="outline"
            icon="plus"
            label={t('quotes.editor.addProducts')}
            onPress={onAddProducts}
            style={layout.block}
          />
          {footer}
        </>
      }
    />
  );
}
