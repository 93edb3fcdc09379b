import type {ReactNode} from 'react';
import {CURRENCIES, type Currency} from '../../../domain/core/currencies';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {MAX_PRODUCTS_PER_CALL} from '../../../domain/storefront/operations';
import {useCommand, type CommandOutcome} from '../../api/useCommand';
import {ActionBar} from '../../components/frame/ActionBar';
import {showToast} from '../../components/overlays/dialogs';
import {MenuSheet} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

type SendBatch = (
  productIds: string[],
) => Promise<CommandOutcome<'storefront.setPublished' | 'storefront.setPrices'>>;

interface BulkActionBarProps {
  products: CatalogProduct[];
  /** Called after each batch, so that a failure leaves only the remaining products selected. */
  onProcessed: (productIds: string[]) => void;
}

export function BulkActionBar({products, onProcessed}: BulkActionBarProps): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const {baseCurrency, exchangeRates} = useCaller().company;
  const setPublished = useCommand('storefront.setPublished');
  const setPrices = useCommand('storefront.setPrices');
  const priceMenu = useDisclosure();
  const buttonProps = (setPrices.buttonProps.isLoading ? setPrices : setPublished).buttonProps;
  const count = products.length;

  async function sendInBatches(sendBatch: SendBatch, successMessage: string): Promise<void> {
    for (let offset = 0; offset < count;) {
      const productIds = products.slice(offset, offset + MAX_PRODUCTS_PER_CALL).map(({id}) => id);
      const outcome = await sendBatch(productIds);
      if (outcome.status !== 'done') {
        return;
      }
      onProcessed(productIds.slice(0, outcome.result.processedCount));
      offset += outcome.result.processedCount;
    }
    showToast(successMessage);
  }

  const changeStatus = (isPublished: boolean): Promise<void> =>
    sendInBatches(
      productIds => setPublished.run({productIds, isPublished}),
      t(isPublished ? 'storefront.publishedCount' : 'storefront.unpublishedCount', {count}),
    );

  const changePrices = (currency: Currency | null): Promise<void> =>
    sendInBatches(productIds => setPrices.run({productIds, currency}), t('storefront.pricesSet'));

  const hasPricesIn = (currency: Currency): boolean =>
    currency === baseCurrency ||
    currency in exchangeRates ||
    products.some(product => product.listPriceBreaks?.some(entry => entry.currency === currency));

  return (
    <>
      <ActionBar
        actions={[
          {
            ...buttonProps,
            label: t('storefront.prices'),
            variant: 'outline',
            onPress: priceMenu.open,
          },
          products.some(product => product.isPublished) && {
            ...buttonProps,
            label: t('storefront.unpublish'),
            variant: 'secondary',
            onPress: () => changeStatus(false),
          },
          products.some(product => !product.isPublished) && {
            ...buttonProps,
            label: t('storefront.publish'),
            onPress: () => changeStatus(true),
          },
        ]}
      />
      {priceMenu.isOpen && (
        <MenuSheet
          title={t('storefront.publicPrice')}
          onClose={priceMenu.close}
          items={[
            ...CURRENCIES.filter(currency => canSee('listPrice') && hasPricesIn(currency)).map(
              currency => ({
                icon: 'tag-outline' as const,
                label: t('storefront.copyListPrices', {currency}),
                detail: t('storefront.copyListPricesHelp'),
                onPress: () => changePrices(currency),
              }),
            ),
            {
              icon: 'tag-off-outline',
              label: t('storefront.priceOnRequest'),
              onPress: () => changePrices(null),
            },
          ]}
        />
      )}
    </>
  );
}
