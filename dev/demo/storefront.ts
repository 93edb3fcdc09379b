import {readFileSync} from 'node:fs';
import {DEMO_EMAIL_DOMAIN} from '../company/staff';
import {
  addProductPhoto,
  openStorefront,
  publishProducts,
  sendInquiry,
} from '../scenarios/storefront';
import {PART_SKUS, type PartSku} from './catalog';
import type {Demo} from './timeline';

const DEMO_SLUG = 'harbor-brake-works';

const PRICE_ON_REQUEST_SKUS: PartSku[] = ['BD-3121', 'BJ-4333', 'CB-5458'];

const SKUS_BY_PICTURE: Record<string, PartSku[]> = {
  'brake-pads': ['BP-1210', 'BP-1344', 'BP-1502'],
  'brake-disc': ['BD-3120', 'BD-3121', 'BD-3260'],
  'brake-shoes': ['BS-2305'],
  'spin-on-filter': ['OF-0915', 'OF-2630', 'FF-2339'],
  'panel-filter': ['AF-1722', 'CF-8713'],
  'stabilizer-link': ['SL-4820'],
};

export async function createStorefront({company, productIds}: Demo): Promise<void> {
  const slug = await openStorefront(company, {
    // A slug is unique, so any further copy of the demo company gets a random one.
    slug: company.emailDomain === DEMO_EMAIL_DOMAIN ? DEMO_SLUG : undefined,
    introduction: {
      en: 'We make brake, filter and suspension parts for Japanese, Korean and European cars, and ship mixed containers from Ningbo in our boxes or yours.',
      zh: '我们生产日系、韩系和欧系车的制动、滤清及悬挂配件，由宁波港发货，支持拼柜和定制包装。',
    },
    email: `sales@${company.emailDomain}`,
    phone: '+86 574 5550 0188',
    address: '18 Gangxi Road, Beilun District\nNingbo, Zhejiang, China',
  });
  for (const [pictureName, skus] of Object.entries(SKUS_BY_PICTURE)) {
    const base64 = readFileSync(`dev/demo/pictures/${pictureName}.webp`, 'base64');
    for (const sku of skus) {
      await addProductPhoto(company, productIds[sku], {contentType: 'image/webp', base64});
    }
  }
  await company.call('salesManager', 'storefront.setPrices', {
    productIds: PART_SKUS.filter(sku => !PRICE_ON_REQUEST_SKUS.includes(sku)).map(
      sku => productIds[sku],
    ),
    currency: 'USD',
  });
  await publishProducts(
    company,
    PART_SKUS.map(sku => productIds[sku]),
  );
  await sendInquiry(company, slug, {
    lines: [
      {productId: productIds['BP-1210'], quantity: 600},
      {productId: productIds['BS-2305'], quantity: 300},
      {productId: productIds['OF-0915'], quantity: 2500},
    ],
    pastedList: '43512-0K060, 120\n23390 0L041, 1000\n48654-0K040, 200',
  });
}
