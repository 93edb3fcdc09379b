import {useEffect, useMemo, useRef} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import type {Decimal} from '../../../domain/core/decimal';
import type {SavePurchaseOrderInput} from '../../../domain/purchasing/inputs';
import {useApiQuery} from '../../api/useApiQuery';

/**
 * Prefills the form's prices from the chosen supplier's last orders, leaving typed prices alone.
 * Returns those prices by product id, for lines added later.
 */
export function useLastPrices(
  form: UseFormReturn<SavePurchaseOrderInput>,
): ReadonlyMap<string, Decimal | undefined> {
  const [supplierId, currency] = useWatch({
    control: form.control,
    name: ['supplierId', 'currency'],
  });
  const {data} = useApiQuery('suppliers.get', supplierId ? {id: supplierId} : null);
  const supplierPrices = data?.lastPurchasePrices;
  const prices = useMemo(
    () =>
      new Map(
        supplierPrices
          ?.filter(price => price.currency === currency)
          .map(price => [price.productId, price.purchasePrice]),
      ),
    [supplierPrices, currency],
  );
  const appliedPrices = useRef<typeof prices>(new Map());

  useEffect(() => {
    const {version, lines} = form.getValues();
    // The prices of a placed order were agreed with the supplier.
    if (version > 0) {
      return;
    }
    lines.forEach(({productId, purchasePrice}, index) => {
      if (!purchasePrice || purchasePrice === appliedPrices.current.get(productId)) {
        form.setValue(`lines.${index}.purchasePrice`, prices.get(productId) ?? '', {
          shouldValidate: form.formState.isSubmitted,
        });
      }
    });
    appliedPrices.current = prices;
  }, [form, prices]);

  return prices;
}
