export const productionOperations = {};
