export const routesOperations = {};
