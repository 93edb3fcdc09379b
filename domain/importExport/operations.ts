export const importExportOperations = {};
