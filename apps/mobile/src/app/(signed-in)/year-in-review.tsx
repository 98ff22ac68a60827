export { YearInReviewScreen as default } from '../../features/year-in-review/year-in-review-screen';
