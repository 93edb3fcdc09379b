export const integrityOperations = {};
