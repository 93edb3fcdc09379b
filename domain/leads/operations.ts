export const leadsOperations = {};
