import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {CustomerBalance} from '../../../../domain/collections/aging';
import type {CustomerOption} from '../../../../domain/customers/customerFields';
import type {LastPrice, OrderRouting} from '../../../../domain/orders/customerInsight';
import {repriceLine} from '../../../../domain/quotes/lineInputs';
import type {Pricing} from '../../../../domain/quotes/priceList';
import {useCatalog, type Catalog} from '../../../cache/catalog/useCatalog';
import {useCaller} from '../../../store/MemberContext';
import {
  applyChanges,
  BLANK_CONSIGNEE_VALUES,
  getCustomerValues,
  type EditorChanges,
  type EditorForm,
} from './editorValues';
import {useCustomerInsight} from './useCustomerInsight';
import {useEditorLines, type EditorLines, type LineEntry} from './useEditorLines';

type EditorOverlay = 'customer' | 'currency' | 'terms' | 'products' | 'inquiry';

type RateChanges = EditorChanges & Pick<Pricing, 'currency' | 'exchangeRate'>;

export interface EditorState {
  form: EditorForm;
  catalog: Catalog;
  pricing: Pricing;
  lines: EditorLines;
  isFast: boolean;
  customerName: string | undefined;
  balance: CustomerBalance | undefined;
  lastRouting: OrderRouting | null | undefined;
  getLastPrice: (entry: LineEntry) => LastPrice | undefined;
  overlay: EditorOverlay | undefined;
  setOverlay: (overlay?: EditorOverlay) => void;
  openLineId: string | undefined;
  setOpenLineId: (lineId?: string) => void;
  pickCustomer: (customer: CustomerOption) => void;
  changeRate: (changes: RateChanges) => void;
  /** Returns the overlay that asks for the first thing a save still needs. */
  findMissingInput: () => EditorOverlay | undefined;
  promptForMissingInput: () => void;
}

export function useEditorState(form: EditorForm, storedCustomerName?: string): EditorState {
  const {company} = useCaller();
  const {baseCurrency} = company;
  const [customerId, currency, exchangeRate, isFast] = useWatch({
    control: form.control,
    name: ['customerId', 'currency', 'exchangeRate', 'isFast'],
  });
  const catalog = useCatalog();
  const pricing = useMemo(
    () => ({baseCurrency, currency, exchangeRate}),
    [baseCurrency, currency, exchangeRate],
  );
  const lines = useEditorLines(form, catalog, pricing);
  const insight = useCustomerInsight(customerId);
  const [knownCustomerName, setKnownCustomerName] = useState(storedCustomerName);
  const [overlay, setOverlay] = useState<EditorOverlay>();
  const [openLineId, setOpenLineId] = useState<string>();

  function findMissingInput(): EditorOverlay | undefined {
    const values = form.getValues();
    if (!values.customerId) {
      return 'customer';
    }
    if (!values.exchangeRate) {
      return 'currency';
    }
    return values.lines.length === 0 ? 'products' : undefined;
  }

  function promptForMissingInput(): void {
    const missingInput = findMissingInput();
    // A fast quote may start from a pasted inquiry, so it leaves the product picker closed.
    setOverlay(isFast && missingInput === 'products' ? undefined : missingInput);
  }

  function changeRate(changes: RateChanges): void {
    const repricedLines = form.getValues('lines').map(line => {
      const product = line.productId ? catalog.getProduct(line.productId) : undefined;
      return repriceLine(line, product, pricing, {...changes, baseCurrency});
    });
    applyChanges(form, {...changes, lines: repricedLines});
    promptForMissingInput();
  }

  function pickCustomer(customer: CustomerOption): void {
    if (customer.id === customerId) {
      return;
    }
    const values = {
      ...getCustomerValues(company, customer),
      ...(customerId && BLANK_CONSIGNEE_VALUES),
    };
    // Existing prices cannot be converted into a currency that has no rate yet.
    const keepsCurrency =
      customer.currency === currency || (values.exchangeRate === null && lines.entries.length > 0);
    setKnownCustomerName(customer.name);
    changeRate(
      keepsCurrency
        ? {...values, currency, exchangeRate}
        : {...values, currency: customer.currency},
    );
  }

  return {
    form,
    catalog,
    pricing,
    lines,
    isFast: isFast === true,
    customerName: insight.customer?.name ?? knownCustomerName,
    balance: insight.balance,
    lastRouting: insight.lastRouting,
    getLastPrice: ({product}) => insight.lastPrices?.find(price => price.productId === product?.id),
    overlay,
    setOverlay,
    openLineId,
    setOpenLineId,
    pickCustomer,
    changeRate,
    findMissingInput,
    promptForMissingInput,
  };
}
