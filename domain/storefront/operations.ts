export const storefrontOperations = {};
