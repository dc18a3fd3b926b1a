export const catalogEditor = {};
