import {fireEvent, render, screen} from '@testing-library/react-native';
import {noop, range} from 'es-toolkit';
import {useForm} from 'react-hook-form';
import {DEFAULT_PRODUCT_FIELDS} from '../../domain/products/productFields';
import {assignProduct, createUnmatchedLine} from '../../domain/quotes/lineInputs';
import type {Pricing} from '../../domain/quotes/priceList';
import type {Catalog, CatalogProduct} from '../../src/cache/catalog/useCatalog';
import {Text} from '../../src/components/base/Text';
import * as listRowModule from '../../src/components/blocks/ListRow';
import {EditorLineList} from '../../src/screens/quotes/editor/EditorLineList';
import type {EditorValues} from '../../src/screens/quotes/editor/editorValues';
import {LineFields} from '../../src/screens/quotes/editor/LineFields';
import {useEditorLines} from '../../src/screens/quotes/editor/useEditorLines';

const EDITED_INDEX = 10;
const PRICING: Pricing = {baseCurrency: 'CNY', currency: 'CNY', exchangeRate: '1'};
const PRODUCT: CatalogProduct = {
  ...DEFAULT_PRODUCT_FIELDS,
  id: 'pad',
  sku: 'BP-1210',
  name: 'Brake pad',
  listPrice: '5.00',
  searchText: '',
  hasRoute: false,
  isArchived: false,
  isPublished: false,
  publicPrice: null,
  onHand: 0,
  locked: 0,
  incoming: 0,
  available: 0,
  levels: [],
};
const CATALOG: Catalog = {
  products: [PRODUCT],
  getProduct: () => PRODUCT,
  search: () => [],
  findByNumber: () => [],
  error: null,
  refetch: async () => null,
};
const LINES = range(200).map(index =>
  assignProduct(createUnmatchedLine(`Part ${index}`, 1), PRODUCT, PRICING),
);

function Editor() {
  const form = useForm<EditorValues>({defaultValues: {lines: LINES}});
  const lines = useEditorLines(form, CATALOG, PRICING);
  return (
    <EditorLineList
      control={form.control}
      lines={lines}
      pricing={PRICING}
      getLastPrice={() => undefined}
      onOpenLine={noop}
      onAddProducts={noop}
      onPaste={noop}
      header={
        <>
          <LineFields form={form} index={EDITED_INDEX} product={PRODUCT} pricing={PRICING} />
          {/* The real editor also re-renders when the form becomes dirty. */}
          {form.formState.isDirty && <Text>Edited</Text>}
        </>
      }
    />
  );
}

beforeEach(() => jest.useFakeTimers());

test('a 200-line quote mounts only its first rows', () => {
  render(<Editor />);
  expect(screen.getAllByTestId('list-row').length).toBeLessThan(30);
});

test('typing in one line of 200 renders no other line', () => {
  const renderRow = jest.spyOn(listRowModule, 'ListRow');
  render(<Editor />);
  renderRow.mockClear();
  fireEvent.changeText(screen.getByLabelText('Quantity'), '7');
  expect(renderRow.mock.calls.map(([{title, amount}]) => [title, amount])).toEqual([
    ['Part 10', '¥35.00'],
  ]);
});
