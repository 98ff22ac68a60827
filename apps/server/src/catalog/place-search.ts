import type { PlaceSearch } from '@restaurant-list/core/place-search';
import type { DatabaseConnection } from '../database/connection';

export const createPlaceSearch: (connection: DatabaseConnection) => PlaceSearch = () => ({
  search: () => Promise.reject(new Error('Place search is not implemented')),
});
