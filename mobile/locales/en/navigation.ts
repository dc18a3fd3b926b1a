export const navigation = {
  home: 'Home',
  favorites: 'Favorites',
  orders: 'Orders',
  cart: 'Cart',
  profile: 'Profile',
  businesses: 'Your businesses',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  memberRoles: {
    owner: 'Owner',
    staff: 'Staff member',
  },
  merchant: {
    orders: 'Incoming orders',
    catalog: 'Catalog',
    business: 'My business',
    reviews: 'Reviews',
    payouts: 'Payouts',
    coupons: 'Coupons',
    staff: 'Staff',
    profile: 'Profile',
  },
  notFound: {
    title: 'Page not found',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to Home',
  },
};
