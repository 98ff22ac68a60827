import { useLists } from '../../data/collection-hooks';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { CuisineChip } from '../../ui/cuisine-chip';
import { SelectChip } from '../../ui/select-chip';
import { Text } from '../../ui/text';
import type { MapFilter } from './map-filter';

interface FilterChipsProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const listOptions = useLists().map(({ id, name, emoji }) => ({
    value: id,
    label: name,
    leading: (
      <Text variant="title" aria-hidden>
        {emoji}
      </Text>
    ),
  }));

  function toggleVisited(isVisited: boolean) {
    onChange({ ...filter, isVisited: filter.isVisited === isVisited ? null : isVisited });
  }

  return (
    <ChipRow>
      {listOptions.length > 0 && (
        <SelectChip
          label="List"
          emptyOptionLabel="All my places"
          options={listOptions}
          value={filter.listId}
          onChange={(listId) => onChange({ ...filter, listId })}
        />
      )}
      <CuisineChip
        cuisine={filter.cuisine}
        onChange={(cuisine) => onChange({ ...filter, cuisine })}
      />
      <Chip
        label="Visited"
        isSelected={filter.isVisited === true}
        onPress={() => toggleVisited(true)}
      />
      <Chip
        label="Not visited"
        isSelected={filter.isVisited === false}
        onPress={() => toggleVisited(false)}
      />
    </ChipRow>
  );
}
