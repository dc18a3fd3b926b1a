export { MerchantReviewsScreen as default } from '@/components/reviews/MerchantReviewsScreen';
