import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import type {MessageValues} from '../core/errors';
import type {Unit} from '../core/units';

/** Text that the app translates. `values` must hold no hideable figure. */
export interface Message {
  key: string;
  values?: MessageValues;
}

/** What an inbox card shows about the record behind a task. */
export interface TaskSummary {
  /** The customer, supplier or product. */
  title: string;
  amount?: Decimal;
  /** Replaces `amount` when the figure reveals purchase prices. */
  purchaseAmount?: Decimal;
  currency?: Currency;
  /** Shown when there is no amount. */
  quantity?: number;
  unit?: Unit;
  facts?: Message[];
  /** Shown in red beside the buttons, such as a customer's overdue balance. */
  warning?: Message;
  /** Photos to review before approving. */
  photoKeys?: string[];
}
