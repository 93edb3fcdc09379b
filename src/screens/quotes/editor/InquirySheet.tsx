import {attempt, xor} from 'es-toolkit';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getMatchStatus,
  includeOtherRows,
  MATCH_STATUSES,
  matchInquiry,
} from '../../../../domain/quotes/inquiry/matchInquiry';
import type {InquiryLine} from '../../../../domain/quotes/inquiry/types';
import type {Catalog} from '../../../cache/catalog/useCatalog';
import {layout} from '../../../components/base/layout';
import {Paragraph} from '../../../components/blocks/containers';
import {Figures} from '../../../components/blocks/Figures';
import {ActionBar} from '../../../components/frame/ActionBar';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {TextInput} from '../../../components/inputs/TextInput';
import {Checkbox} from '../../../components/inputs/toggles';
import {confirmDiscard} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import {describeError} from '../../../locales/describe';
import {formatNumber} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {createProductFinder} from './useEditorLines';

const STATUS_COLORS = {matched: 'green', choose: 'amber', unknown: 'red'} as const;

interface InquirySheetProps {
  catalog: Catalog;
  /** Returns false when the lines were refused, which keeps the sheet open. */
  onAdd: (lines: readonly InquiryLine[]) => boolean;
  onClose: () => void;
}

export function InquirySheet({catalog, onAdd, onClose}: InquirySheetProps): ReactNode {
  const t = useTranslate();
  const [text, setText] = useState('');
  const [includedTexts, setIncludedTexts] = useState<string[]>([]);
  const [error, inquiry] = useMemo(
    () => attempt(() => matchInquiry(text, createProductFinder(catalog))),
    [text, catalog],
  );
  const lines = inquiry ? includeOtherRows(inquiry, includedTexts) : [];
  const otherRows = inquiry?.otherRows ?? [];

  // The phone's copy may lack recent products. The refresh also settles when it fails.
  const {refetch} = catalog;
  const [isRefreshing, setIsRefreshing] = useState(true);
  useEffect(() => void refetch().then(() => setIsRefreshing(false)), [refetch]);

  function addLines(): void {
    if (onAdd(lines)) {
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    if (text === '' || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('quotes.inquiry.paste')}
      onClose={requestClose}
      footer={
        <ActionBar
          actions={[
            lines.length > 0 && {
              label: t('quotes.inquiry.addLines', {count: lines.length}),
              isLoading: isRefreshing,
              disabledReason: catalog.products ? undefined : t('quotes.inquiry.needsCatalog'),
              onPress: addLines,
            },
          ]}
        />
      }>
      <FieldGroup>
        <TextInput
          label={t('quotes.inquiry.text')}
          hint={t('quotes.inquiry.help')}
          placeholder={t('quotes.inquiry.example')}
          errorMessage={error ? describeError(error) : undefined}
          value={text}
          onChange={setText}
          multiline
          autoFocus
          autoCorrect={false}
          style={styles.input}
        />
      </FieldGroup>
      {lines.length > 0 && (
        <Figures
          figures={MATCH_STATUSES.map(status => ({
            label: t(`quotes.matchStatuses.${status}`),
            value: formatNumber(lines.filter(line => getMatchStatus(line) === status).length),
            color: STATUS_COLORS[status],
          }))}
        />
      )}
      {otherRows.length > 0 && <Paragraph>{t('quotes.inquiry.otherRows')}</Paragraph>}
      <View style={layout.gutter}>
        {otherRows.map((row, index) => (
          <Checkbox
            key={index}
            label={row.text}
            value={includedTexts.includes(row.text)}
            onChange={() => setIncludedTexts(xor(includedTexts, [row.text]))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({input: {height: 150}});
