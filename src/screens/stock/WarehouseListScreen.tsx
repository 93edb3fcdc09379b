import {useMemo, useState, type ReactNode} from 'react';
import type {NamedEntry} from '../../../domain/company/records';
import {createId} from '../../../domain/core/ids';
import {calculateStockTotals} from '../../../domain/stock/stockFigures';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {matchesStockFilter} from './stockFilters';

function WarehouseSheet({
  warehouse,
  onClose,
}: {
  warehouse: NamedEntry;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm('stock.saveWarehouse', warehouse, {onSaved: onClose});
  return (
    <FormSheet
      title={t(warehouse.name === '' ? 'stock.newWarehouse' : 'stock.renameWarehouse')}
      commandForm={commandForm}
      onClose={onClose}>
      <FieldGroup>
        <TextField control={commandForm.control} name="name" label={t('core.name')} autoFocus />
      </FieldGroup>
    </FormSheet>
  );
}

export function WarehouseListScreen(): ReactNode {
  const t = useTranslate();
  const {warehouses, baseCurrency} = useCaller().company;
  const {canCall, canSee} = useAccess();
  const {products, error, refetch} = useCatalog();
  const [editedWarehouse, setEditedWarehouse] = useState<NamedEntry>();
  const canEdit = canCall('stock.saveWarehouse');
  const rows = useMemo(
    () =>
      products &&
      warehouses.map(warehouse => ({
        ...warehouse,
        ...calculateStockTotals(
          products.filter(product => matchesStockFilter(product, 'stocked', warehouse.id)),
          warehouse.id,
        ),
      })),
    [products, warehouses],
  );

  return (
    <Screen title={t('stock.warehouses')}>
      <RowList
        source={{data: rows, error, refetch}}
        empty={null}
        footer={canEdit && <Paragraph>{t('stock.warehousesHelp')}</Paragraph>}
        renderRow={({id, name, productCount, stockCost, unvaluedCount}) => (
          <ListRow
            title={name}
            amount={canSee('unitCost') ? formatMoney(stockCost, baseCurrency) : undefined}
            facts={[
              t('stock.productCount', {count: productCount}),
              canSee('unitCost') &&
                unvaluedCount > 0 &&
                t('stock.unvalued', {count: unvaluedCount}),
            ]}
            onPress={canEdit ? () => setEditedWarehouse({id, name}) : undefined}
          />
        )}
      />
      <ActionBar
        actions={[
          canEdit && {
            label: t('stock.newWarehouse'),
            icon: 'plus',
            onPress: () => setEditedWarehouse({id: createId(), name: ''}),
          },
        ]}
      />
      {editedWarehouse && (
        <WarehouseSheet warehouse={editedWarehouse} onClose={() => setEditedWarehouse(undefined)} />
      )}
    </Screen>
  );
}
