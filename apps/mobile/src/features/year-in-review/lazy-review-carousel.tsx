// A phone's bundle is one file, so there is nothing to defer.
export { ReviewCarousel as LazyReviewCarousel } from './review-carousel';
