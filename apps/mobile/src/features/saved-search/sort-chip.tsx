import type { SortOrder } from '@restaurant-list/core/sort-order';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import type { SortControl } from './use-sort-order';

const SORT_LABELS: Record<SortOrder, string> = {
  recent: 'Recently added',
  name: 'Name',
  rating: 'Rating',
  distance: 'Distance',
};

export function SortChip({ sortOrder, availableOrders, setSortOrder }: SortControl) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseOrder(order: SortOrder) {
    setSortOrder(order);
    setIsOpen(false);
  }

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
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <Section>
            {availableOrders.map((order) => (
              <Row
                key={order}
                role="radio"
                title={SORT_LABELS[order]}
                isChecked={order === sortOrder}
                onPress={() => chooseOrder(order)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
