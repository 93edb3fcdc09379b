export const suppliersOperations = {};
