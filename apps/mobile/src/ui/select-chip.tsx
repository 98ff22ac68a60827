import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from './chip';
import { ChoiceSheet, type Option } from './choice-sheet';

interface SelectChipProps<Value> {
  label: string;
  /** The label of the option whose value is null. */
  emptyOptionLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that opens a sheet of options and then shows the chosen one. */
export function SelectChip<Value extends string>({
  label,
  emptyOptionLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const allOptions: Option<Value | null>[] = [{ value: null, label: emptyOptionLabel }, ...options];

  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        trailingGlyph={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={allOptions}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
