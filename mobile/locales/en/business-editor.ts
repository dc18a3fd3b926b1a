export const businessEditor = {};
