export const stockDocsOperations = {};
