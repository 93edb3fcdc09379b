import fc from 'fast-check';
import {assertInstallmentsWithin, buildInstallments} from '../../domain/collections/installments';
import {getUnplannedAmount, trimUnpaidItems, type PlanItem} from '../../domain/collections/plan';
import {getListedAmount} from '../../domain/collections/records';
import {convertFromCents, sumAmounts} from '../../domain/core/decimal';
import {PAYMENT_TERMS} from '../../domain/orders/terms';
import {expectAppError} from '../support/expectRefusal';

function buildItem(
  sequence: number,
  plannedAmount: string,
  status: PlanItem['status'] = 'pending',
) {
  return {id: `item${sequence}`, sequence, status, plannedAmount, dueDate: `2027-03-0${sequence}`};
}

describe('buildInstallments', () => {
  test('dates the deposit from closing and the balance from shipment', () => {
    expect(buildInstallments('12600.00', 'deposit30Net30', '2027-01-05', '2027-02-04')).toEqual([
      {dueDate: '2027-01-12', amount: '3780.00'},
      {dueDate: '2027-03-06', amount: '8820.00'},
    ]);
  });

  test('splits 0.03 in halves as 0.02 and 0.01', () => {
    const installments = buildInstallments('0.03', 'deposit50', '2027-01-05', '2027-02-04');
    expect(installments.map(({amount}) => amount)).toEqual(['0.02', '0.01']);
  });

  test('leaves out a part that rounds to zero', () => {
    expect(buildInstallments('0.01', 'deposit30', '2027-01-05', '2027-02-04')).toEqual([
      {dueDate: '2027-02-04', amount: '0.01'},
    ]);
  });

  test('does not date the deposit after the balance', () => {
    const installments = buildInstallments('100.00', 'deposit30', '2027-01-05', '2027-01-07');
    expect(installments.map(({dueDate}) => dueDate)).toEqual(['2027-01-07', '2027-01-07']);
  });

  test('always adds up to the total', () => {
    fc.assert(
      fc.property(
        fc.nat().map(convertFromCents),
        fc.constantFrom(...PAYMENT_TERMS),
        (total, terms) => {
          const installments = buildInstallments(total, terms, '2027-01-05', '2027-02-04');
          expect(sumAmounts(installments.map(({amount}) => amount))).toBe(total);
        },
      ),
    );
  });
});

describe('assertInstallmentsWithin', () => {
  const installments = ['1.10', '2.20'].map(amount => ({dueDate: '2027-03-01', amount}));

  test('accepts 1.10 and 2.20 on an order of 3.30', () => {
    expect(() => assertInstallmentsWithin(installments, '3.30', 'USD')).not.toThrow();
  });

  test('refuses one cent too many and states the limit', () => {
    expectAppError(
      () => assertInstallmentsWithin(installments, '3.29', 'USD'),
      'collections.planTooLarge',
      {limit: '3.29'},
    );
  });
});

describe('trimUnpaidItems', () => {
  test('changes nothing while the plan fits', () => {
    expect(trimUnpaidItems('100.00', [buildItem(1, '30.00'), buildItem(2, '70.00')])).toEqual([]);
  });

  test('shrinks the latest items first', () => {
    const items = [buildItem(3, '40.00'), buildItem(1, '30.00'), buildItem(2, '30.00')];
    expect(trimUnpaidItems('45.00', items)).toMatchObject([
      {item: {sequence: 2}, plannedAmount: '15.00'},
      {item: {sequence: 3}, plannedAmount: '0.00'},
    ]);
  });

  test('reserves the amount of a submitted item', () => {
    const items = [buildItem(1, '30.00'), buildItem(2, '70.00', 'submitted')];
    expect(trimUnpaidItems('80.00', items)).toMatchObject([
      {item: {sequence: 1}, plannedAmount: '10.00'},
    ]);
  });
});

test('getUnplannedAmount counts only unpaid and submitted items', () => {
  const statuses = [
    'pending',
    'rejected',
    'submitted',
    'confirmed',
    'reversed',
    'cancelled',
  ] as const;
  const items = statuses.map((status, index) => buildItem(index + 1, '10.00', status));
  expect(getUnplannedAmount('100.00', items)).toBe('70.00');
});

test('a rejected payment that was never planned is listed with the amount submitted', () => {
  expect(getListedAmount({status: 'rejected', plannedAmount: '0.00', paidAmount: '40.00'})).toBe(
    '40.00',
  );
});
