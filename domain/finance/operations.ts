export const financeOperations = {};
