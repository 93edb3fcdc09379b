export const tasksOperations = {};
