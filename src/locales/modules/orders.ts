import type {ChineseMessages} from '../types';

export const en = {
  statuses: {draft: 'Draft', closed: 'Closed', completed: 'Completed', cancelled: 'Cancelled'},
  paymentTerms: {
    deposit30: '30% deposit, 70% before shipment',
    deposit50: '50% deposit, 50% before shipment',
    deposit30Net30: '30% deposit, 70% 30 days after shipment',
    prepaid: '100% in advance',
    onShipment: '100% on shipment',
    net30: '30 days after shipment',
    net60: '60 days after shipment',
  },
};

export const zh: ChineseMessages<typeof en> = {
  statuses: {draft: '草稿', closed: '已成交', completed: '已完成', cancelled: '已取消'},
  paymentTerms: {
    deposit30: '30% 定金，70% 发货前付清',
    deposit50: '50% 定金，50% 发货前付清',
    deposit30Net30: '30% 定金，70% 发货后 30 天',
    prepaid: '100% 预付',
    onShipment: '发货时付清',
    net30: '发货后 30 天',
    net60: '发货后 60 天',
  },
};
