import {range} from 'es-toolkit';
import {sumAmounts} from '../../domain/core/decimal';
import type {DocumentKind} from '../../domain/documents/kinds';
import type {
  DocumentIssue,
  PricedLine,
  ProductDetails,
  SourceContent,
} from '../../domain/documents/records';
import {calculateLineTotal} from '../../domain/orders/pricing';

export const PRODUCT_NAMES = [
  'Front brake pad set, ceramic',
  '前轮陶瓷刹车片（含报警线及安装附件）',
  'Biellette de barre stabilisatrice arrière, côté gauche, qualité d’origine, Škoda Octavia',
  'Oil filter, spin-on',
  'Ön fren diski, havalandırmalı',
];

const SALES_CONTENT: Partial<SourceContent> = {
  salesTerms: {
    paymentTerms: 'deposit30',
    incoterm: 'FOB',
    incotermPlace: 'Ningbo',
    loadingPort: 'Ningbo',
    dischargePort: 'Abidjan',
    buyerReference: 'BC-2027/014',
    shippingMarks: 'SAHEL AUTO\nABIDJAN\nC/NO. 1-UP\nMADE IN CHINA',
  },
};

const SHIPMENT_CONTENT = {
  ...SALES_CONTENT,
  number: 'SP-0088',
  shipment: {orderNumber: 'SO-0140', shipDate: '2027-02-09'},
};

const KIND_CONTENT: Record<DocumentKind, Partial<SourceContent>> = {
  quotation: {...SALES_CONTENT, number: 'QT-0212', quote: {revision: 2, validUntil: '2027-02-07'}},
  proformaInvoice: SALES_CONTENT,
  commercialInvoice: SHIPMENT_CONTENT,
  packingList: SHIPMENT_CONTENT,
  purchaseOrder: {
    number: 'PO-0054',
    purchase: {expectedDate: '2027-01-25', depositPercent: '30', warehouseId: 'main'},
  },
};

function buildLine(index: number): PricedLine {
  const pricing = {
    quantity: 105 + index * 20,
    unitPrice: index % 2 ? '0.9125' : '14.20',
    discountPercent: index % 7 === 1 ? '2.5' : '0',
  };
  return {
    ...pricing,
    productId: `product${index}`,
    sku: `BP-${1210 + index}`,
    name: PRODUCT_NAMES[index % PRODUCT_NAMES.length],
    unit: 'set',
    buyerPartNumber: index === 0 ? '1k0615300ab' : '',
    total: calculateLineTotal(pricing),
  };
}

function buildProduct(index: number): ProductDetails {
  return {
    id: `product${index}`,
    oemNumbers: [`1K0 615 ${300 + index} AB`, '00002887'].slice(0, 2 - (index % 2)),
    hsCode: '8708.30',
    origin: 'CN',
    carton: {
      lengthCm: '50',
      widthCm: '40',
      heightCm: '30',
      unitsPerCarton: 20,
      netKg: '10',
      grossKg: '11',
    },
  };
}

export function buildSampleIssue(kind: DocumentKind, lineCount = 3): DocumentIssue {
  const lines = range(lineCount).map(buildLine);
  return {
    id: 'issue',
    version: 1,
    createdAt: 0,
    updatedAt: 0,
    issueNumber: 1,
    issueDate: '2027-01-08',
    content: {
      number: 'SO-0140',
      date: null,
      party: {collection: 'customers', id: 'customer'},
      currency: 'USD',
      lines,
      total: sumAmounts(lines.map(line => line.total)),
      note: 'Prices include neutral export packing.',
      ...KIND_CONTENT[kind],
    },
    masterData: {
      issuer: {
        name: 'Harbor Brake Works 宁波海港制动器有限公司',
        address: '88 Jinhai Road, Beilun District\nNingbo 315800, Zhejiang, China',
        phone: '+86 574 5550 0188',
        email: 'export@harbor.test',
        taxNumber: '91330206MA2TEST001',
        bank: {
          bankName: 'Harbour Commercial Bank, Ningbo Branch',
          bankAddress: '139 Yaohang Street, Ningbo',
          accountName: 'Harbor Brake Works Co., Ltd.',
          accountNumber: '3870 5550 1122',
          swiftCode: 'TESTCNBJ92A',
        },
        logoKey: null,
      },
      counterparty: {
        name: 'Sahel Auto Pièces S.à r.l.',
        address: 'Zone industrielle de Yopougon, Îlot 14\nAbidjan',
        country: 'CI',
        contact: {name: 'Aïcha Koné', email: 'achats@sahel.test', phone: '+225 27 5550 0142'},
      },
      products: range(lineCount).map(buildProduct),
      warehouseName: kind === 'purchaseOrder' ? 'Main' : '',
    },
  };
}
