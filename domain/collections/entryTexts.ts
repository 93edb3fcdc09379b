import type {Language} from '../core/languages';
import type {EntryKind} from './statement';

/** Shared by the statement's screen and its printed form. */
export const ENTRY_TEXTS: Record<Language, Record<EntryKind, string>> = {
  en: {
    order: 'Order',
    debitNote: 'Price difference',
    refund: 'Refund paid',
    adjustment: 'Fee or write-off not refunded',
    payment: 'Payment received',
    bankFee: 'Bank fee',
    writeOff: 'Write-off',
    creditNote: 'After-sales credit',
  },
  zh: {
    order: '订单',
    debitNote: '补差价',
    refund: '已付退款',
    adjustment: '不予退还的手续费或减免',
    payment: '收到回款',
    bankFee: '银行手续费',
    writeOff: '减免',
    creditNote: '售后减免',
  },
};
