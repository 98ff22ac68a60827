export { FoodHistoryScreen as default } from '../../features/visits/food-history-screen';
