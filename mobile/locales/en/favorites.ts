export const favorites = {
  title: 'Favorites',
  add: 'Add {{name}} to favorites',
  remove: 'Remove {{name}} from favorites',
  lastOrder: 'Last order · {{day}}',
  empty: {
    title: 'No favorites yet',
    message: 'Tap the heart on a business to keep it here and order again in seconds.',
    action: 'Browse businesses',
  },
};
