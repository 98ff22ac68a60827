import { sortOrderSchema, type SortOrder } from '@restaurant-list/core/sort-order';
import { useState } from 'react';
import { defineDeviceValue } from '../../data/storage';
import { useLocation } from '../location/use-location';

const storedSortOrders = {
  lists: defineDeviceValue('list-sort-order', sortOrderSchema),
  places: defineDeviceValue('place-sort-order', sortOrderSchema),
};

export interface SortControl {
  sortOrder: SortOrder;
  /** Omits `distance` without a location. */
  availableOrders: SortOrder[];
  setSortOrder: (sortOrder: SortOrder) => void;
}

/** The sort order of `subject`, which the device remembers. */
export function useSortOrder(subject: keyof typeof storedSortOrders): SortControl {
  const storedSortOrder = storedSortOrders[subject];
  const { location } = useLocation();
  const [preferredOrder, setPreferredOrder] = useState(() => storedSortOrder.load());
  const availableOrders = sortOrderSchema.options.filter(
    (order) => order !== 'distance' || location !== undefined,
  );
  return {
    sortOrder: availableOrders.find((order) => order === preferredOrder) ?? 'recent',
    availableOrders,
    setSortOrder(sortOrder) {
      setPreferredOrder(sortOrder);
      storedSortOrder.save(sortOrder);
    },
  };
}
