export const opportunitiesOperations = {};
