export const shippingOperations = {};
