import {PAYMENT_TERMS_TEXTS} from '../../../domain/orders/terms';
import type {ChineseMessages} from '../types';

export const en = {
  statuses: {draft: 'Draft', closed: 'Closed', completed: 'Completed', cancelled: 'Cancelled'},
  paymentTerms: PAYMENT_TERMS_TEXTS.en,
};

export const zh: ChineseMessages<typeof en> = {
  statuses: {draft: '草稿', closed: '已成交', completed: '已完成', cancelled: '已取消'},
  paymentTerms: PAYMENT_TERMS_TEXTS.zh,
};
