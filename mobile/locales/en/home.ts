export const home = {
  city: 'City',
  deliverTo: 'Deliver to',
  addAddress: 'Add address',
  chooseAddress: 'Choose address',
  search: 'Search businesses and products',
  categories: {
    all: 'All',
    restaurant: 'Restaurants',
    market: 'Markets',
    pharmacy: 'Pharmacies',
    shop: 'Shops',
    services: 'Services',
    other: 'Other',
  },
  businesses: 'Businesses',
  products: 'Products',
  seeOptions: 'See options',
  sorts: {
    distance: 'Distance',
    rating: 'Rating',
  },
  sortLabels: {
    distance: 'Sort by distance',
    rating: 'Sort by rating',
  },
  origins: {
    address: 'Distances from your address',
    device: 'Distances from your location',
    centre: 'Distances from the city centre',
  },
  moreBusinesses: 'More businesses',
  emptyCity: {
    title: 'No businesses in this city yet.',
    message: 'Try a nearby city. Own a business? Add it from Profile.',
    action: 'Change city',
  },
  emptyCategory: {
    title: 'Nothing in this category yet',
    action: 'See all businesses',
  },
  noResults: {
    title: 'No results for “{{searchText}}”',
    message: 'Check the spelling or try another word.',
    action: 'Clear search',
  },
  productsOffline: 'Product search needs a connection.',
};
