import {useState, type ReactNode} from 'react';
import {hasErrorCode} from '../../../domain/core/errors';
import type {SearchMatch} from '../../../domain/home/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {Screen} from '../../components/frame/Screen';
import {SearchStrip} from '../../components/frame/SearchStrip';
import {RowList} from '../../components/states/RowList';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {describeError} from '../../locales/describe';
import {formatCountry, formatReference} from '../../locales/format';
import {translateUnchecked, useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {openRecord, useAppNavigation} from '../../navigation/useAppNavigation';
import {ProductRow} from '../products/ProductRow';

/** Keeps the server's matches, which follow the parts, within a short scroll. */
const MAX_SHOWN_PARTS = 20;

function MatchRow({match}: {match: SearchMatch}): ReactNode {
  const navigation = useAppNavigation();
  const kind = translateUnchecked(`home.search.kinds.${match.collection}`);
  return (
    <ListRow
      title={match.name || kind}
      facts={[match.number && formatReference(match.number), formatCountry(match.country)]}
      pill={{label: kind, tone: 'info'}}
      onPress={() => openRecord(navigation, match)}
    />
  );
}

export function SearchScreen({navigation}: ScreenProps<'Search'>): ReactNode {
  const t = useTranslate();
  const catalog = useCatalog();
  const [typedText, setTypedText] = useState('');
  const text = typedText.trim();
  const searchText = useDebouncedValue(text);
  const {data: matches, error} = useApiQuery(
    'home.search',
    text && text === searchText ? {searchText} : null,
  );
  const parts = text ? catalog.search(text, {limit: MAX_SHOWN_PARTS + 1}) : [];
  const rows = [...parts.slice(0, MAX_SHOWN_PARTS), ...(matches ?? [])];
  const isLoading = text !== '' && rows.length === 0 && !matches && !error;
  return (
    <Screen title={t('core.search')}>
      <SearchStrip
        text={typedText}
        onChange={setTypedText}
        placeholder={t('home.search.placeholder')}
        autoFocus
      />
      <RowList
        source={{data: isLoading ? undefined : rows}}
        header={
          error && (
            <Paragraph>
              {hasErrorCode(error, 'core.offline')
                ? t('home.search.offline')
                : describeError(error)}
            </Paragraph>
          )
        }
        footer={
          parts.length > MAX_SHOWN_PARTS && (
            <Paragraph>{t('home.search.moreParts', {count: MAX_SHOWN_PARTS})}</Paragraph>
          )
        }
        empty={{icon: 'magnify', message: t(text ? 'core.noMatches' : 'home.search.help')}}
        renderRow={row =>
          'sku' in row ? (
            <ProductRow
              product={row}
              searchText={text}
              onPress={() => navigation.push('ProductDetail', {id: row.id})}
            />
          ) : (
            <MatchRow match={row} />
          )
        }
      />
    </Screen>
  );
}
