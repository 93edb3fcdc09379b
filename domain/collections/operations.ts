export const collectionsOperations = {};
