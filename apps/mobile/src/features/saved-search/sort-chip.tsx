import type { SortOrder } from '@restaurant-list/core/sort-order';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Icon } from '../../ui/icon';
import type { SortControl } from './use-sort-order';

const SORT_LABELS: Record<SortOrder, string> = {
  recent: 'Recently added',
  name: 'Name',
  rating: 'Rating',
  distance: 'Distance',
};

export function SortChip({ sortOrder, availableOrders, setSortOrder }: SortControl) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={SORT_LABELS[sortOrder]}
        leading={<Icon glyph={ArrowUpDown} size={16} />}
        isSelected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Sort by"
          options={availableOrders.map((order) => ({ value: order, label: SORT_LABELS[order] }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
