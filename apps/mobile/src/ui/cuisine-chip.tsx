import { CUISINE_LABELS, CUISINES, type Cuisine } from '@restaurant-list/core/cuisine';
import { CuisineIcon } from './cuisine-icon';
import { SelectChip } from './select-chip';

const OPTIONS = CUISINES.map((cuisine) => ({
  value: cuisine,
  label: CUISINE_LABELS[cuisine],
  leading: <CuisineIcon cuisine={cuisine} size={28} />,
}));

interface CuisineChipProps {
  cuisine: Cuisine | null;
  onChange: (cuisine: Cuisine | null) => void;
}

export function CuisineChip({ cuisine, onChange }: CuisineChipProps) {
  return (
    <SelectChip
      label="Cuisine"
      emptyOptionLabel="Any cuisine"
      options={OPTIONS}
      value={cuisine}
      onChange={onChange}
    />
  );
}
