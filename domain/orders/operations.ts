export const ordersOperations = {};
