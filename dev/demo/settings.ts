import type {Currency} from '../../domain/core/currencies';
import {createId} from '../../domain/core/ids';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import {getStaffEmail, SALES_TEAM} from '../company/staff';
import {EXCHANGE_RATES} from './customers';
import type {Demo, Scenario} from './timeline';

export async function saveSettings(company: SimulatedCompany): Promise<void> {
  const {id, version} = await company.call('admin', 'company.getProfile', {});
  await company.call('admin', 'company.saveProfile', {
    id,
    version,
    name: 'Harbor Brake Works',
    address: '18 Gangxi Road, Beilun District, Ningbo, Zhejiang, China',
    phone: '+86 574 5550 0188',
    email: `sales@${company.emailDomain}`,
    taxNumber: '91330206MA0000000X',
    bank: {
      bankName: 'East Coast Commercial Bank, Ningbo Branch',
      bankAddress: '12 Jiangxia Street, Ningbo, China',
      accountName: 'Harbor Brake Works Co., Ltd.',
      accountNumber: '3800 0000 1234 5678',
      swiftCode: 'ECCBCNB0NGB',
    },
  });
  for (const [currency, rate] of Object.entries(EXCHANGE_RATES) as [Currency, string][]) {
    await company.call('admin', 'company.setExchangeRate', {currency, rate});
  }
}

export async function* runAdministration({company}: Demo): Scenario {
  yield 100;
  await company.call('admin', 'templates.saveEmail', {
    id: createId(),
    version: 0,
    name: 'Quote after a trade fair',
    entity: 'quote',
    subject: 'Good to meet you: quotation {{number}}',
    body: 'Dear {{recipientName}},\n\nThank you for visiting our stand. The prices you asked for are attached.\n\nKind regards,\n{{senderName}}',
  });
  await company.call('admin', 'templates.saveColumns', {
    id: createId(),
    version: 0,
    name: 'Cross-reference for buyers',
    kind: 'export',
    entity: 'products',
    columns: [
      {field: 'sku', heading: 'Our part number'},
      {field: 'name', heading: 'Description'},
      {field: 'oemNumbers', heading: 'Replaces'},
    ],
  });

  yield 1;
  await company.call('admin', 'company.invite', {
    email: getStaffEmail('iris', company.emailDomain),
    name: 'Iris Tang',
    roleId: 'salesperson',
    teamId: SALES_TEAM.id,
  });
}
