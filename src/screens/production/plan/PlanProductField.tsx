import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {SavePlanInput} from '../../../../domain/production/planOperations';
import type {ProductSnapshot} from '../../../../domain/products/records';
import {useCatalog} from '../../../cache/catalog/useCatalog';
import {ProductStrip} from '../../../components/frame/Strip';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {PressableInput} from '../../../components/inputs/PressableInput';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useTranslate} from '../../../locales/i18n';
import {ProductPicker} from '../../products/ProductPicker';

interface PlanProductFieldProps {
  control: Control<SavePlanInput>;
  /** Set when the plan is made for an order or another plan, which decides the product. */
  fixedProduct?: ProductSnapshot;
}

function hasRoute(product: {hasRoute: boolean}): boolean {
  return product.hasRoute;
}

export function PlanProductField({control, fixedProduct}: PlanProductFieldProps): ReactNode {
  const t = useTranslate();
  const {getProduct, products} = useCatalog();
  const {field, fieldState} = useController({control, name: 'productId'});
  const picker = useDisclosure();
  const product = getProduct(field.value);
  if (fixedProduct) {
    return <ProductStrip sku={fixedProduct.sku} name={fixedProduct.name} />;
  }
  return (
    <>
      <FieldGroup>
        <PressableInput
          label={t('production.plan.product')}
          icon="magnify"
          text={product && `${product.sku} ${product.name}`}
          errorMessage={fieldState.error?.message}
          onPress={picker.open}
        />
      </FieldGroup>
      {picker.isOpen && (
        <ProductPicker
          title={t('routes.chooseProduct')}
          initialFilter={products?.some(hasRoute) ? hasRoute : undefined}
          onPick={({id}) => field.onChange(id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
