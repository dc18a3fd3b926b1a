/** The mark, a shop awning over a smile, as SVG paths in a square of `LOGO_SIZE` units. */
export const LOGO_SIZE = 96;

export const logoPaths = {
  primary: [
    'M22 14h8l-6 26a8 8 0 0 1-16 0l8.4-22.1A6 6 0 0 1 22 14z',
    'M42 14h12l2 26a8 8 0 0 1-16 0z',
    'M66 14h8a6 6 0 0 1 5.6 3.9L88 40a8 8 0 0 1-16 0z',
    'M22.5 63.2a4.5 4.5 0 0 1 8.2-3.7 19 19 0 0 0 34.6 0 4.5 4.5 0 0 1 8.2 3.7 28 28 0 0 1-51 0z',
  ].join(''),
  secondary: 'M30 14h12l-2 26a8 8 0 0 1-16 0zM54 14h12l6 26a8 8 0 0 1-16 0z',
};
