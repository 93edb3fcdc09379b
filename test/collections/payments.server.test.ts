import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {
  collectItem,
  confirmPayment,
  rejectPayment,
  submitPayment,
} from '../../dev/scenarios/collections';
import {addDays} from '../../domain/core/dates';
import {expectRefusal} from '../support/expectRefusal';
import {SAMPLE_PHOTO} from '../support/samplePhoto';
import {
  createOrderFactory,
  readItems,
  submitUnplannedPayment,
  type OrderFactory,
} from './orderFixture';

let company: SimulatedCompany;
let createOrder: OrderFactory;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  createOrder = await createOrderFactory(company);
});

function buildPaymentInput(id: string) {
  return {
    id,
    version: 1,
    paidAmount: '100.00',
    bankFee: null,
    paidDate: company.getToday(),
    note: '',
  };
}

describe('submitting', () => {
  test('gives finance a task and collects nothing yet', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId);
    expect(await company.readRecord('collectionItems', itemId)).toMatchObject({
      pendingSteps: [{type: 'collections.confirm', assignee: 'confirmPayments'}],
    });
    expect(await company.readRecord('orders', orderId)).toMatchObject({collected: '0.00'});
  });

  test('the same request twice makes one payment', async () => {
    const {orderId, itemId} = await createOrder();
    const sendRequest = () =>
      company.call(
        'salesperson',
        'collections.submitPayment',
        buildPaymentInput(itemId),
        'request1',
      );
    expect(await sendRequest()).toEqual(await sendRequest());
    expect(await readItems(company, orderId)).toMatchObject([{status: 'submitted', version: 2}]);
  });

  test('refuses an amount and fee above what is outstanding', async () => {
    const {itemId} = await createOrder();
    await expectRefusal(
      submitPayment(company, itemId, {paidAmount: '96.00', bankFee: '5.00'}),
      'collections.overpayment',
      {limit: '100.00'},
    );
  });

  test('refuses another payment on a settled order', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId);
    await expectRefusal(
      submitUnplannedPayment(company, orderId, '0.01'),
      'collections.alreadySettled',
    );
  });

  test('refuses an item that is already submitted', async () => {
    const {itemId} = await createOrder();
    await submitPayment(company, itemId);
    await expectRefusal(submitPayment(company, itemId), 'collections.notUnpaid');
  });

  test('refuses a date in the future', async () => {
    const {itemId} = await createOrder();
    await expectRefusal(
      submitPayment(company, itemId, {paidDate: addDays(company.getToday(), 2)}),
      'collections.futureDate',
    );
  });

  test("does not find another salesperson's item", async () => {
    const {itemId} = await createOrder();
    await expectRefusal(
      company.call('soloSalesperson', 'collections.submitPayment', buildPaymentInput(itemId)),
      'core.notFound',
    );
  });

  test('locks the proof photo', async () => {
    const {itemId} = await createOrder();
    const {key} = await company.call('salesperson', 'media.put', SAMPLE_PHOTO);
    const photo = {collection: 'collectionItems', id: itemId, key} as const;
    await submitPayment(company, itemId);
    await company.call('salesperson', 'media.attach', {...photo, tag: ''});
    await expectRefusal(company.call('salesperson', 'media.detach', photo), 'media.locked');
  });
});

describe('confirming', () => {
  test('95 with a bank fee of 5 settles 100', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId, {paidAmount: '95.00', bankFee: '5.00'});
    expect(await company.readRecord('orders', orderId)).toMatchObject({
      collected: '95.00',
      bankFees: '5.00',
      outstandingBaseCents: 0,
    });
  });

  test('a part payment leaves a pending item for the rest, with the same due date', async () => {
    const {orderId, itemId} = await createOrder();
    await collectItem(company, itemId, {paidAmount: '60.00'});
    const items = await readItems(company, orderId);
    expect(items).toMatchObject([
      {status: 'confirmed', plannedAmount: '60.00'},
      {
        status: 'pending',
        plannedAmount: '40.00',
        dueDate: items[0].dueDate,
        previousItemId: itemId,
      },
    ]);
  });

  test('a payment above its item lowers the next one', async () => {
    const {orderId, itemId} = await createOrder({paymentTerms: 'deposit30'});
    await collectItem(company, itemId, {paidAmount: '45.00'});
    expect(await readItems(company, orderId)).toMatchObject([
      {plannedAmount: '45.00'},
      {status: 'pending', plannedAmount: '55.00'},
    ]);
  });

  test('a payment that settles the order cancels a rejected duplicate', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId);
    const duplicate = await submitUnplannedPayment(company, orderId, '100.00');
    await rejectPayment(company, duplicate.id);
    await confirmPayment(company, itemId);
    expect(await company.readRecord('collectionItems', duplicate.id)).toMatchObject({
      status: 'cancelled',
    });
  });

  test('refuses an item that is already confirmed', async () => {
    const {itemId} = await createOrder();
    await collectItem(company, itemId, {paidAmount: '10.00'});
    await expectRefusal(confirmPayment(company, itemId), 'collections.notSubmitted');
  });

  async function confirmConcurrently(amounts: string[]) {
    const {orderId, collectionItemIds} = await createOrder({paymentTerms: 'deposit50'});
    for (const [index, itemId] of collectionItemIds.entries()) {
      await submitPayment(company, itemId, {paidAmount: amounts[index]});
    }
    const results = await Promise.allSettled(
      collectionItemIds.map(id => confirmPayment(company, id)),
    );
    const {collected} = await company.readRecord('orders', orderId);
    return {
      collected,
      errorCodes: results.flatMap(result =>
        result.status === 'rejected' ? result.reason.code : [],
      ),
    };
  }

  test('30 and 40 at the same moment collect 70', async () => {
    expect(await confirmConcurrently(['30.00', '40.00'])).toEqual({
      collected: '70.00',
      errorCodes: [],
    });
  });

  test('one of 60 and 60 at the same moment is refused', async () => {
    expect(await confirmConcurrently(['60.00', '60.00'])).toEqual({
      collected: '60.00',
      errorCodes: ['collections.overpayment'],
    });
  });
});

describe('rejecting', () => {
  test('needs a reason', async () => {
    const {itemId} = await createOrder();
    await submitPayment(company, itemId);
    await expectRefusal(rejectPayment(company, itemId, ' '), 'core.invalidInput', {
      field: 'reason',
    });
  });

  test("returns the item to the order's owner with the reason", async () => {
    const {itemId} = await createOrder();
    await submitPayment(company, itemId);
    await rejectPayment(company, itemId, 'Wrong slip');
    expect(await company.readRecord('collectionItems', itemId)).toMatchObject({
      reason: 'Wrong slip',
      pendingSteps: [
        {type: 'collections.resubmit', assignee: await company.getUserId('salesperson')},
      ],
    });
  });

  test('allows a corrected payment to be submitted again', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId, {paidAmount: '10.00'});
    await rejectPayment(company, itemId);
    await collectItem(company, itemId);
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'confirmed', paidAmount: '100.00', reason: ''},
    ]);
  });

  test('cancels a duplicate once another payment has settled the order', async () => {
    const {orderId, itemId} = await createOrder();
    await submitPayment(company, itemId);
    const duplicate = await submitUnplannedPayment(company, orderId, '100.00');
    await confirmPayment(company, itemId);
    await rejectPayment(company, duplicate.id);
    expect(await readItems(company, orderId)).toMatchObject([
      {status: 'confirmed'},
      {status: 'cancelled', pendingSteps: []},
    ]);
  });
});
