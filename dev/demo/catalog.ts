import {multiplyAmount} from '../../domain/core/decimal';
import type {Unit} from '../../domain/core/units';
import {DEFAULT_PRODUCT_FIELDS} from '../../domain/products/productFields';
import type {Carton} from '../../domain/products/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {createProduct} from '../scenarios/products';

function buildCarton(
  unitsPerCarton: number,
  netKg: number,
  [lengthCm, widthCm, heightCm]: [string, string, string],
): Carton {
  return {
    lengthCm,
    widthCm,
    heightCm,
    unitsPerCarton,
    netKg: String(netKg),
    grossKg: String(netKg + 1),
  };
}

const FAMILIES = {
  pad: {unit: 'set', hsCode: '8708.30', carton: buildCarton(10, 16, ['40', '30', '20'])},
  disc: {unit: 'piece', hsCode: '8708.30', carton: buildCarton(2, 15, ['34', '34', '14'])},
  oilFilter: {unit: 'piece', hsCode: '8421.23', carton: buildCarton(50, 12, ['42', '42', '22'])},
  airFilter: {unit: 'piece', hsCode: '8421.31', carton: buildCarton(50, 11, ['62', '48', '45'])},
  suspension: {unit: 'piece', hsCode: '8708.80', carton: buildCarton(25, 14, ['45', '35', '25'])},
} satisfies Record<string, {unit: Unit; hsCode: string; carton: Carton}>;

type PartRow = [
  name: string,
  family: keyof typeof FAMILIES,
  oemNumbers: string,
  vehicleModels: string,
  unitCost: string,
  listPrice: string,
  onHand: number,
];

// prettier-ignore
const PARTS = {
  'BP-1210': ['Front brake pad set, ceramic', 'pad', '04465-02220; 04465-12610', 'Toyota Corolla E150; Toyota Auris E15', '25.40', '35.50', 5200],
  'BP-1344': ['Front brake pad set, semi-metallic', 'pad', '58101-1RA00; 58101-0UA00', 'Hyundai Accent RB; Kia Rio UB', '21.80', '30.50', 5400],
  'BP-1502': ['Rear brake pad set, ceramic', 'pad', 'A 005 420 07 20', 'Mercedes-Benz C-Class W204', '27.00', '41.00', 2600],
  'BS-2305': ['Rear brake shoe set', 'pad', '04495-0K120; 04495-0K070', 'Toyota Hilux N70; Toyota Fortuner', '29.60', '42.00', 2400],
  'BD-3120': ['Front brake disc, coated', 'disc', '1K0 615 301 AB; 5Q0 615 301 F', 'Volkswagen Golf Mk6; Audi A3 8P', '74.00', '101.00', 1140],
  'BD-3121': ['Front brake disc, plain', 'disc', '1K0 615 301 AB', 'Volkswagen Golf Mk6; Škoda Octavia 1Z', '66.00', '89.50', 0],
  'BD-3260': ['Front brake disc, vented', 'disc', '43512-0K060', 'Toyota Hilux N70', '82.00', '112.00', 900],
  'OF-0915': ['Oil filter, spin-on', 'oilFilter', '90915-YZZE1; 90915-10003', 'Toyota Corolla E150; Toyota Yaris XP90', '4.30', '6.40', 32000],
  'OF-2630': ['Oil filter, spin-on, long', 'oilFilter', '26300-35505; 26300-35504', 'Hyundai Elantra MD; Kia Sportage SL', '4.90', '7.10', 21000],
  'AF-1722': ['Engine air filter', 'airFilter', '17220-R1A-A01', 'Honda Civic FB', '6.20', '9.20', 9000],
  'CF-8713': ['Cabin air filter', 'airFilter', '87139-30040; 87139-0N010', 'Toyota Camry XV40; Toyota RAV4 XA30', '4.10', '6.80', 7000],
  'FF-2339': ['Diesel fuel filter', 'oilFilter', '23390-0L041', 'Toyota Hilux N70; Toyota Hiace H200', '7.60', '11.40', 6500],
  'SL-4820': ['Front stabiliser link', 'suspension', '48820-47010', 'Toyota Prius XW20; Toyota Corolla E120', '11.90', '17.00', 7500],
  'BJ-4333': ['Lower ball joint', 'suspension', '43330-09510', 'Toyota Hilux N70', '19.50', '28.40', 3000],
  'TR-4504': ['Outer tie rod end', 'suspension', '45046-09281', 'Toyota Hilux N70; Toyota Innova', '14.20', '20.60', 3200],
  'CB-5458': ['Control arm bush', 'suspension', '54584-2H000', 'Hyundai i30 FD; Kia Ceed ED', '6.80', '10.30', 150],
} satisfies Record<string, PartRow>;

const COMPONENTS = {
  'PL-1210': ['Lined backing plate', 'piece', '4.60', 6000],
  'SP-1210': ['Steel backing plate', 'piece', '1.90', 2500],
  'FM-0100': ['Ceramic friction mix', 'g', '0.014', 900_000],
  'SH-1210': ['Anti-noise shim', 'piece', '0.25', 20_000],
  'LN-2305': ['Brake lining, rear', 'piece', '3.10', 9000],
  'SW-2305': ['Shoe web and table', 'piece', '3.20', 9000],
  'RV-0408': ['Rivet 4 × 8', 'piece', '0.03', 80_000],
  'RD-4820': ['Link rod, 10 mm', 'piece', '2.60', 4000],
  'BT-4820': ['Ball stud with boot', 'piece', '3.70', 8000],
  'MD-8713': ['Filter media roll', 'mm', '0.0018', 1_500_000],
} satisfies Record<string, [name: string, unit: Unit, unitCost: string, onHand: number]>;

export type PartSku = keyof typeof PARTS;
export type Sku = PartSku | keyof typeof COMPONENTS;
export type ProductIds = Record<Sku, string>;

export const PART_SKUS = Object.keys(PARTS) as PartSku[];

export function getListPrice(sku: PartSku): string {
  return PARTS[sku][5];
}

export async function createCatalog(company: SimulatedCompany): Promise<ProductIds> {
  const ids: Record<string, string> = {};
  for (const [
    sku,
    [name, family, oemNumbers, vehicleModels, unitCost, listPrice, onHand],
  ] of Object.entries(PARTS)) {
    ids[sku] = await createProduct(company, {
      ...FAMILIES[family],
      sku,
      name,
      oemNumbers: oemNumbers.split('; '),
      vehicleModels: vehicleModels.split('; '),
      unitCost,
      listPrice,
      listPriceBreaks: [
        {currency: 'USD', minQuantity: 1, unitPrice: multiplyAmount(listPrice, '0.141')},
        {currency: 'USD', minQuantity: 1000, unitPrice: multiplyAmount(listPrice, '0.134')},
      ],
      minOrderQuantity: 50,
      onHand,
    });
  }
  for (const [sku, [name, unit, unitCost, onHand]] of Object.entries(COMPONENTS)) {
    ids[sku] = await createProduct(company, {
      ...DEFAULT_PRODUCT_FIELDS,
      sku,
      name,
      unit,
      unitCost,
      listPrice: null,
      onHand,
    });
  }
  return ids as ProductIds;
}
