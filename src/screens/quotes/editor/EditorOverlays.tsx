import type {ReactNode} from 'react';
import type {CatalogProduct} from '../../../cache/catalog/useCatalog';
import {CustomerPicker} from '../../customers/CustomerPicker';
import {ProductPicker} from '../../products/ProductPicker';
import {CurrencySheet} from './CurrencySheet';
import {InquirySheet} from './InquirySheet';
import {LineSheet} from './LineSheet';
import {TermsSheet} from './TermsSheet';
import type {EditorState} from './useEditorState';

export function EditorOverlays({
  editor,
  isQuote,
}: {
  editor: EditorState;
  isQuote: boolean;
}): ReactNode {
  const {form, lines, pricing} = editor;
  const openEntry = lines.entries.find(entry => entry.id === editor.openLineId);
  const closeOverlay = (): void => editor.setOverlay();

  function addProducts(products: CatalogProduct[]): void {
    const firstLineId = lines.addProducts(products);
    // A fast quote takes the proposed quantities and prices without stepping through the lines.
    if (!editor.isFast) {
      editor.setOpenLineId(firstLineId);
    }
  }

  switch (editor.overlay) {
    case 'customer':
      return <CustomerPicker onPick={editor.pickCustomer} onClose={closeOverlay} />;
    case 'currency':
      return <CurrencySheet pricing={pricing} onApply={editor.changeRate} onClose={closeOverlay} />;
    case 'terms':
      return (
        <TermsSheet
          form={form}
          lastRouting={editor.lastRouting}
          hasValidity={isQuote}
          onClose={closeOverlay}
        />
      );
    case 'products':
      return <ProductPicker onPickMany={addProducts} onClose={closeOverlay} />;
    case 'inquiry':
      return (
        <InquirySheet
          catalog={editor.catalog}
          onAdd={lines.addInquiryLines}
          onClose={closeOverlay}
        />
      );
    case undefined:
      return (
        openEntry && (
          <LineSheet
            form={form}
            lines={lines}
            entry={openEntry}
            pricing={pricing}
            lastPrice={editor.getLastPrice(openEntry)}
            canDecline={isQuote}
            onOpenLine={editor.setOpenLineId}
          />
        )
      );
  }
}
