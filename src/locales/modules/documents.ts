import type {ChineseMessages} from '../types';

export const en = {
  title: 'Documents',
  language: 'Language of the document',
  languages: {en: 'English', zh: 'Chinese'},
  emailTemplate: 'Email template',
  builtInTemplate: 'Standard',
  recipient: 'Email goes to',
  noRecipient: 'Type it in your mail app',
  notIssued: 'Once shared, it keeps today’s addresses and product details.',
  issuedOn: 'Issued on {{issueDate, date}} (issue {{issueNumber}})',
  outdated:
    'An address or product has been edited since. Tap to issue it again with the new details.',
  reissue: 'Issue again',
  reissueTitle: 'Issue it again?',
  reissueHelp:
    'The new issue takes today’s company, address and product details, and replaces the earlier one.',
  missingTitle: 'Not filled in yet',
  missing: {
    companyAddress: 'Your company’s address (in Settings)',
    partyAddress: 'The recipient’s postal address',
    incotermPlace: 'The Incoterm’s named place (in the terms)',
    bankDetails: 'Your bank details (in Settings)',
    customsData: 'HS code or origin of {{products}}',
    cartonData: 'Carton data of {{products}}',
  },
  kinds: {
    quotation: 'Quotation',
    proformaInvoice: 'Proforma invoice',
    commercialInvoice: 'Commercial invoice',
    packingList: 'Packing list',
    purchaseOrder: 'Purchase order',
  },
  deliveries: {pdf: 'Share PDF', xlsx: 'Share XLSX', email: 'Send by email'},
  history: {issued: 'Documents issued (issue {{issueNumber}})'},
  errors: {
    notIssued: 'This document has not been issued yet. Share it to issue it.',
    sourceCancelled: '{{number}} is cancelled, so it has no documents.',
  },
};

export const zh: ChineseMessages<typeof en> = {
  title: '单据',
  language: '单据语言',
  languages: {en: '英文', zh: '中文'},
  emailTemplate: '邮件模板',
  builtInTemplate: '标准模板',
  recipient: '收件人',
  noRecipient: '请在邮件应用中填写',
  notIssued: '分享后，单据将固定使用今天的地址和产品资料。',
  issuedOn: '第 {{issueNumber}} 次签发，{{issueDate, date}}',
  outdated: '此后地址或产品资料有修改。点此按新资料重新签发。',
  reissue: '重新签发',
  reissueTitle: '重新签发？',
  reissueHelp: '新单据将使用今天的公司、地址和产品资料，并取代之前签发的单据。',
  missingTitle: '以下资料尚未填写',
  missing: {
    companyAddress: '本公司地址（在设置中填写）',
    partyAddress: '对方地址',
    incotermPlace: '贸易术语的指定地点（在条款中填写）',
    bankDetails: '收款银行信息（在设置中填写）',
    customsData: 'HS 编码或原产地：{{products}}',
    cartonData: '装箱数据：{{products}}',
  },
  kinds: {
    quotation: '报价单',
    proformaInvoice: '形式发票',
    commercialInvoice: '商业发票',
    packingList: '装箱单',
    purchaseOrder: '采购订单',
  },
  deliveries: {pdf: '分享 PDF', xlsx: '分享 XLSX', email: '通过邮件发送'},
  history: {issued: '签发单据（第 {{issueNumber}} 次）'},
  errors: {
    notIssued: '这份单据还没有签发。分享时会自动签发。',
    sourceCancelled: '{{number}} 已取消，没有可用的单据。',
  },
};
