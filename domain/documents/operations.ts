export const documentsOperations = {};
