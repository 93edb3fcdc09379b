import {getCompanyKey} from '../../domain/leads/duplicates';
import {applyFollowUp, NO_FOLLOW_UP_DATES} from '../../domain/leads/followUps';
import {expectAppError} from '../support/expectRefusal';

const TODAY = '2027-03-10';
const PLANNED_DATES = {lastFollowUpDate: '2027-03-08', nextFollowUpDate: '2027-03-15'};

test.each([
  ['Nordteile Handel GmbH & Co. KG', 'NORDTEILE HANDEL'],
  ['Mekong Parts Co., Ltd.', 'mekong-parts'],
  ['宁波海港制动有限公司', '宁波海港制动'],
])('%s and %s are the same company', (first, second) => {
  expect(getCompanyKey(first)).toBe(getCompanyKey(second));
});

test('a name that is only a legal form keeps its key', () => {
  expect(getCompanyKey('SAS')).toBe('sas');
});

test('the latest follow-up replaces the next date', () => {
  expect(applyFollowUp(PLANNED_DATES, {date: TODAY, nextDate: null}, TODAY)).toEqual({
    lastFollowUpDate: TODAY,
    nextFollowUpDate: null,
  });
});

test('a backdated follow-up keeps the next date', () => {
  expect(applyFollowUp(PLANNED_DATES, {date: '2027-03-01', nextDate: null}, TODAY)).toEqual(
    PLANNED_DATES,
  );
});

test('a follow-up dated in the future is refused', () => {
  expectAppError(
    () => applyFollowUp(NO_FOLLOW_UP_DATES, {date: '2027-03-11', nextDate: null}, TODAY),
    'leads.followUpInFuture',
  );
});

test('a next date before the follow-up is refused', () => {
  expectAppError(
    () => applyFollowUp(NO_FOLLOW_UP_DATES, {date: TODAY, nextDate: '2027-03-09'}, TODAY),
    'leads.nextDateTooEarly',
  );
});
