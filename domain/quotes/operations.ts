export const quotesOperations = {};
