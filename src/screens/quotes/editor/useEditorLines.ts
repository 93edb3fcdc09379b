import {attempt, without} from 'es-toolkit';
import {useCallback, useMemo, useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {getMatchStatus, type MatchStatus} from '../../../../domain/quotes/inquiry/matchInquiry';
import {findCandidateIds} from '../../../../domain/quotes/inquiry/partNumbers';
import type {FindProductIds, InquiryLine} from '../../../../domain/quotes/inquiry/types';
import {
  assertLineCount,
  assignProduct,
  createUnmatchedLine,
} from '../../../../domain/quotes/lineInputs';
import type {QuoteLineInput} from '../../../../domain/quotes/operations';
import type {Pricing} from '../../../../domain/quotes/priceList';
import type {Catalog, CatalogProduct} from '../../../cache/catalog/useCatalog';
import {showError} from '../../../components/overlays/dialogs';
import type {EditorForm} from './editorValues';

/** What stays the same about a line while its quantity and price are typed. */
export interface LineEntry {
  id: string;
  index: number;
  status: MatchStatus;
  product: CatalogProduct | undefined;
  candidates: CatalogProduct[];
  /** An earlier line has the same product. */
  isRepeated: boolean;
  /** The buyer gave no clear quantity, and the user has not looked at the proposed one yet. */
  isQuantityAssumed: boolean;
  /** The user has decided to show the line as not offered. */
  isDeclined: boolean;
}

export interface EditorLines {
  entries: LineEntry[];
  /** Returns the id of the first added line. */
  addProducts: (products: readonly CatalogProduct[]) => string | undefined;
  /** Returns false when the lines would exceed the document's limit. */
  addInquiryLines: (inquiryLines: readonly InquiryLine[]) => boolean;
  matchLine: (entry: LineEntry, product: CatalogProduct) => void;
  declineLine: (entry: LineEntry) => void;
  confirmQuantity: (entry: LineEntry) => void;
  removeLines: (entries: readonly LineEntry[]) => void;
}

export function createProductFinder({findByNumber}: Catalog): FindProductIds {
  return partNumber => findByNumber(partNumber).map(product => product.id);
}

export function useEditorLines(form: EditorForm, catalog: Catalog, pricing: Pricing): EditorLines {
  const {fields, append, update, remove} = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  });
  const [assumedIds, setAssumedIds] = useState<string[]>([]);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);

  const entries = useMemo(
    () =>
      fields.map(({id, productId, buyerPartNumber}, index): LineEntry => {
        const isDeclined = !productId && declinedIds.includes(id);
        const candidateIds =
          productId || isDeclined
            ? []
            : findCandidateIds(buyerPartNumber, createProductFinder(catalog));
        return {
          id,
          index,
          status: productId ? 'matched' : getMatchStatus({candidateIds, isExact: false}),
          product: productId ? catalog.getProduct(productId) : undefined,
          candidates: candidateIds.flatMap(candidateId => catalog.getProduct(candidateId) ?? []),
          isRepeated:
            productId !== null && fields.findIndex(line => line.productId === productId) < index,
          isQuantityAssumed: productId !== null && assumedIds.includes(id),
          isDeclined,
        };
      }),
    [fields, catalog, assumedIds, declinedIds],
  );

  const matchLine = useCallback(
    ({index}: LineEntry, product: CatalogProduct) =>
      update(index, assignProduct(form.getValues(`lines.${index}`), product, pricing)),
    [form, pricing, update],
  );

  function appendLines(lines: QuoteLineInput[]): boolean {
    const [error] = attempt(() => assertLineCount(fields.length + lines.length));
    if (error) {
      showError(error);
      return false;
    }
    append(lines, {shouldFocus: false});
    return true;
  }

  function toEditorLine(inquiryLine: InquiryLine): QuoteLineInput {
    const line = createUnmatchedLine(inquiryLine.partNumber, inquiryLine.quantity);
    const [productId] = getMatchStatus(inquiryLine) === 'matched' ? inquiryLine.candidateIds : [];
    const product = productId && catalog.getProduct(productId);
    return product ? assignProduct(line, product, pricing) : line;
  }

  return {
    entries,
    matchLine,
    addProducts(products) {
      const lines = products.map(product => assignProduct(createUnmatchedLine(), product, pricing));
      return appendLines(lines) ? lines[0]?.id : undefined;
    },
    addInquiryLines(inquiryLines) {
      const lines = inquiryLines.map(toEditorLine);
      const assumedLines = lines.filter((_line, index) => inquiryLines[index]?.quantity === null);
      setAssumedIds([...assumedIds, ...assumedLines.map(line => line.id)]);
      return appendLines(lines);
    },
    declineLine({id, index}) {
      const {buyerPartNumber, quantity} = form.getValues(`lines.${index}`);
      update(index, {...createUnmatchedLine(buyerPartNumber, quantity || null), id});
      setDeclinedIds([...declinedIds, id]);
    },
    confirmQuantity({id, isQuantityAssumed}) {
      if (isQuantityAssumed) {
        setAssumedIds(without(assumedIds, id));
      }
    },
    removeLines: removedEntries => remove(removedEntries.map(entry => entry.index)),
  };
}
