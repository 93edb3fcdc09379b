import {omit} from 'es-toolkit';
import {addDays} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';
import type {Handler} from '../core/serverModule';
import {assertTimeZone, getReminderTime} from '../core/timeZone';

/** As many as fit in one commit. */
const MAX_RESCHEDULED_REMINDERS = 3000;

export const setDefaultLanguage: Handler<'company.setDefaultLanguage'> = (
  {store, company},
  {language},
) => {
  store.updateKeepingVersion('company', company.id, {language});
  return null;
};

export const setOwnLanguage: Handler<'company.setOwnLanguage'> = ({store, user}, {language}) => {
  store.updateKeepingVersion('users', user.id, {language});
  return null;
};

/** Also moves the coming reminders to 09:00 in the new zone. */
export const setTimeZone: Handler<'company.setTimeZone'> = async (
  {store, company, today},
  {timeZone},
) => {
  assertTimeZone(timeZone);
  const reminders = await store.query('reminders', {
    // It may still be yesterday in the new zone.
    filters: [['dueDate', '>=', addDays(today, -1)]],
    limit: MAX_RESCHEDULED_REMINDERS,
  });
  for (const {id, dueDate} of reminders) {
    const fireAt = getReminderTime(dueDate, timeZone);
    store.updateKeepingVersion('reminders', id, {fireAt});
    store.merge('tasks', id, {availableAt: fireAt});
  }
  store.updateKeepingVersion('company', company.id, {timeZone});
  return null;
};

export const setExchangeRate: Handler<'company.setExchangeRate'> = (
  {store, company},
  {currency, rate},
) => {
  if (currency === company.baseCurrency) {
    throw new AppError('company.baseCurrencyRate', {currency});
  }
  store.updateKeepingVersion('company', company.id, {
    exchangeRates: {...company.exchangeRates, [currency]: rate},
  });
  return null;
};

export const removeExchangeRate: Handler<'company.removeExchangeRate'> = (
  {store, company},
  {currency},
) => {
  store.updateKeepingVersion('company', company.id, {
    exchangeRates: omit(company.exchangeRates, [currency]),
  });
  return null;
};
