export const customersOperations = {};
