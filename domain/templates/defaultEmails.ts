import type {Language} from '../core/languages';
import type {EmailEntity, EmailText} from './emailTemplates';

function composeEnglish(subject: string, message: string): EmailText {
  return {
    subject: `${subject} from {{companyName}}`,
    body: `Dear {{recipientName}},\n\n${message}\n\nKind regards,\n{{senderName}}\n{{companyName}}`,
  };
}

function composeChinese(subject: string, message: string): EmailText {
  return {
    subject: `{{companyName}} ${subject}`,
    body: `{{recipientName}}，您好：\n\n${message}\n\n顺祝商祺\n{{senderName}}\n{{companyName}}`,
  };
}

/** The built-in templates, which serve until the company makes its own. */
export const DEFAULT_EMAILS: Record<EmailEntity, Record<Language, EmailText>> = {
  quote: {
    en: composeEnglish(
      'Quotation {{number}}',
      'Thank you for your inquiry. Our quotation {{number}} for {{total}} is attached. We look forward to your order.',
    ),
    zh: composeChinese(
      '报价单 {{number}}',
      '感谢您的询价。附件是报价单 {{number}}，总金额 {{total}}。期待您的订单。',
    ),
  },
  order: {
    en: composeEnglish(
      'Order {{number}}',
      'Thank you for your order. The document for order {{number}}, totalling {{total}}, is attached. Please check it and confirm.',
    ),
    zh: composeChinese(
      '订单 {{number}}',
      '感谢您的订单。附件是订单 {{number}} 的单据，总金额 {{total}}，请核对并确认。',
    ),
  },
  shipment: {
    en: composeEnglish(
      'Shipping documents for order {{orderNumber}}',
      'The shipping document for your order {{orderNumber}} is attached. The shipping date is {{shipDate}}.',
    ),
    zh: composeChinese(
      '订单 {{orderNumber}} 发货单据',
      '附件是订单 {{orderNumber}} 的发货单据，发货日期为 {{shipDate}}。',
    ),
  },
  purchaseOrder: {
    en: composeEnglish(
      'Purchase order {{number}}',
      'Our purchase order {{number}} is attached. Please confirm the prices and the delivery date.',
    ),
    zh: composeChinese('采购单 {{number}}', '附件是采购单 {{number}}，请确认价格和交期。'),
  },
};
