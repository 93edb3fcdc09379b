export const templatesOperations = {};
