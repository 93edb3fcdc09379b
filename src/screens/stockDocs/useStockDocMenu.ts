import type {Redacted} from '../../../domain/access/hiddenFields';
import type {StockDoc, StockDocKind} from '../../../domain/stockDocs/records';
import {isPosted, isReversible, isUndecided} from '../../../domain/stockDocs/rules';
import {CORRECTION_ACTIONS} from '../../../domain/stockDocs/steps';
import type {OptionalItems} from '../../components/base/optionalItems';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useStockDocActions} from '../stock/useStockDocActions';

export type StockDocSheet = 'withdraw' | 'reverse' | 'revalue';

const RECEIPT_KINDS: readonly StockDocKind[] = ['inbound', 'returnIn', 'productionIn', 'opening'];

/** The ways to undo `note`, including what corrects one that cannot be reversed. */
export function useStockDocMenu(
  note: Redacted<StockDoc>,
  openSheet: (sheet: StockDocSheet) => void,
): OptionalItems<MenuItem> {
  const t = useTranslate();
  const {canCall, canSee, hasAction} = useAccess();
  const {kind, lines, warehouseId} = note;
  const {adjustment} = useStockDocActions({
    warehouseId,
    productId: lines.length === 1 ? lines[0]?.productId : undefined,
  });
  const correctionAction = CORRECTION_ACTIONS[kind];

  return [
    isUndecided(note) &&
      correctionAction &&
      hasAction(correctionAction) && {
        icon: 'close-circle-outline',
        label: t('stockDocs.withdraw.label'),
        isDestructive: true,
        onPress: () => openSheet('withdraw'),
      },
    isPosted(note) &&
      RECEIPT_KINDS.includes(kind) &&
      adjustment && {...adjustment, detail: t('stockDocs.adjustHelp')},
    kind === 'revaluation' &&
      canCall('stock.postRevaluation') &&
      canSee('unitCost') && {
        icon: 'cash-edit',
        label: t('stockDocs.revalue.label'),
        detail: t('stockDocs.revalue.help'),
        onPress: () => openSheet('revalue'),
      },
    isReversible(note) &&
      canCall('stockDocs.reverse') && {
        icon: 'undo-variant',
        label: t('stockDocs.reverse.label'),
        isDestructive: true,
        onPress: () => openSheet('reverse'),
      },
  ];
}
