import type {ChineseMessages} from '../types';

export const en = {
  title: 'After-sales',
  new: 'New after-sales case',
  empty:
    'No cases here. Returns, exchanges, refunds and price differences start from a completed order.',
  chooseOrder: 'Choose a completed order',
  searchOrders: 'Customer or order number',
  noCompletedOrders: 'An order is listed here once it is fully shipped and settled.',
  openCase: 'Open case',
  overview: 'Overview',
  documents: 'Documents',
  goods: 'Goods coming back',
  upTo: 'Up to {{units}}',
  nothingReturnable: 'Everything that shipped is already on a return or exchange.',
  refundable: 'Up to {{amount, money}} can be paid back.',
  alreadyRefunded: '{{amount, money}} is already paid back or requested on this order.',
  review: 'Review {{number}}',
  correctNote: 'Correct {{number}}',
  refundGoods: 'Refund these goods',
  openRefund: 'See refund {{number}}',
  refundReason: 'Goods returned on {{number}}',
  withdraw: 'Withdraw case',
  withdrawHelp: 'Undecided documents are withdrawn and the case closes. Approved ones stand.',
  nothingMoved: 'No goods or money were moved.',
  types: {
    return: 'Return',
    exchange: 'Exchange',
    refund: 'Refund',
    difference: 'Price difference',
  },
  typeHelp: {
    return:
      'The customer sends goods back, and the warehouse restocks or scraps them. A refund is its own case.',
    exchange: 'The customer sends goods back. Replacements ship once they are received.',
    refund: 'Finance pays money back to the customer. No goods move.',
    difference: 'The price was wrong, and one side pays the other the difference.',
  },
  payers: {
    customer: 'The customer pays us more',
    company: 'We pay the customer back',
  },
  pays: {
    customer: '{{name}} pays us {{amount, money}}',
    company: 'We pay {{name}} {{amount, money}}',
  },
  financeGets: {
    customer: 'Finance gets a receivable to confirm.',
    company: 'Finance gets a payable to approve.',
  },
  stages: {
    opened: 'Opened',
    goodsBack: 'Goods back',
    replacement: 'Replacement',
    finance: 'Finance',
  },
  statuses: {
    open: 'Open',
    processing: 'Processing',
    closed: 'Closed',
  },
  steps: {
    correctPayment: {
      label: 'After-sales',
      title: 'Correct the amount or withdraw the case',
    },
  },
  history: {
    opened: 'After-sales case {{number}} opened',
  },
  errors: {
    alreadyClosed: '{{number}} is already closed.',
    exchangeShipped: 'The replacements left on {{number}}. Reverse that note first.',
    exchangeTooLarge: 'Only {{allowed, number}} of {{sku}} came back, so no more can be replaced.',
    returnNotReceived: 'Only a return that the warehouse has received can be refunded.',
    returnAlreadyRefunded: 'These goods are already on refund {{number}}.',
    noRejectedPayment: 'This case has no rejected payment.',
    orderNotCompleted:
      '{{number}} is not completed. After-sales starts once an order is fully shipped and settled.',
    refundTooLarge: 'At most {{allowed, money}} can still be paid back on this order.',
    returnTooLarge: 'Only {{allowed, number}} of {{sku}} can still be returned.',
    scrapTooLarge: 'Only {{allowed, number}} of {{sku}} came back, so no more can be scrapped.',
    shipmentReturned:
      '{{returned, number}} of {{sku}} are on a return or exchange, so this shipment cannot be reversed.',
  },
};

export const zh: ChineseMessages<typeof en> = {
  title: '售后',
  new: '新建售后单',
  empty: '暂无售后单。退货、换货、退款和补差价都从已完成的订单发起。',
  chooseOrder: '选择已完成的订单',
  searchOrders: '客户或订单号',
  noCompletedOrders: '订单全部发货并结清后会列在这里。',
  openCase: '提交售后单',
  overview: '概览',
  documents: '单据',
  goods: '退回的货物',
  upTo: '最多 {{units}}',
  nothingReturnable: '已发出的货物均已在退货或换货单中。',
  refundable: '最多可退 {{amount, money}}。',
  alreadyRefunded: '该订单已退款或已申请退款 {{amount, money}}。',
  review: '审核 {{number}}',
  correctNote: '修改 {{number}}',
  refundGoods: '办理退款',
  openRefund: '查看退款 {{number}}',
  refundReason: '{{number}} 的退货',
  withdraw: '撤回售后单',
  withdrawHelp: '未处理的单据将撤回，售后单随即关闭，已审核的单据不受影响。',
  nothingMoved: '未发生货物或款项变动。',
  types: {
    return: '退货',
    exchange: '换货',
    refund: '退款',
    difference: '补差价',
  },
  typeHelp: {
    return: '客户退回货物，由仓库入库或报废。退款需另建售后单。',
    exchange: '客户退回货物，收到后再发出替换品。',
    refund: '由财务向客户退款，不涉及货物。',
    difference: '价格有误，由一方向另一方补足差额。',
  },
  payers: {
    customer: '客户向我方补款',
    company: '我方向客户退差价',
  },
  pays: {
    customer: '{{name}} 向我方支付 {{amount, money}}',
    company: '我方向 {{name}} 支付 {{amount, money}}',
  },
  financeGets: {
    customer: '财务将收到一张待确认的收款单。',
    company: '财务将收到一张待审核的付款单。',
  },
  stages: {
    opened: '已发起',
    goodsBack: '退货入库',
    replacement: '换货发出',
    finance: '财务处理',
  },
  statuses: {
    open: '待处理',
    processing: '处理中',
    closed: '已关闭',
  },
  steps: {
    correctPayment: {
      label: '售后',
      title: '修改金额或撤回售后单',
    },
  },
  history: {
    opened: '已发起售后单 {{number}}',
  },
  errors: {
    alreadyClosed: '{{number}} 已关闭。',
    exchangeShipped: '替换品已通过 {{number}} 发出，请先冲销该单据。',
    exchangeTooLarge: '{{sku}} 仅退回 {{allowed, number}}，换货数量不能超过此数。',
    returnNotReceived: '只有仓库已收货的退货才能退款。',
    returnAlreadyRefunded: '这些货物已有退款单 {{number}}。',
    noRejectedPayment: '该售后单没有被驳回的款项。',
    orderNotCompleted: '{{number}} 尚未完成。订单全部发货并结清后才能发起售后。',
    refundTooLarge: '该订单最多还能退 {{allowed, money}}。',
    returnTooLarge: '{{sku}} 最多还能退 {{allowed, number}}。',
    scrapTooLarge: '{{sku}} 仅退回 {{allowed, number}}，报废数量不能超过此数。',
    shipmentReturned: '{{sku}} 有 {{returned, number}} 已在退货或换货单中，不能冲销此次发货。',
  },
};
