import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip } from './chip';
import { Row } from './row';
import { Section } from './section';
import { Sheet } from './sheet';

interface Option<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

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

  function selectValue(nextValue: Value | null) {
    setIsOpen(false);
    onChange(nextValue);
  }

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
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Section>
            {allOptions.map((option) => (
              <Row
                key={option.value}
                role="radio"
                title={option.label}
                leading={option.leading}
                isChecked={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
