export const afterSalesOperations = {};
