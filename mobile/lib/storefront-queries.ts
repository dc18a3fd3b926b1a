/** The prefixes of every cached list of businesses, favorites and reviews. */
export const BUSINESS_LIST_QUERY_KEY = ['business-list'];
export const FAVORITES_QUERY_KEY = ['favorites'];
export const REVIEWS_QUERY_KEY = ['reviews'];
