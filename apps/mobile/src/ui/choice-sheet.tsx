import type { ReactNode } from 'react';
import { Row } from './row';
import { Section } from './section';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface ChoiceSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of exclusive options, which closes when one is chosen. */
export function ChoiceSheet<Value extends string | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {(dismissSheet) => (
        <Section>
          {options.map((option) => (
            <Row
              key={option.value}
              role="radio"
              title={option.label}
              leading={option.leading}
              isChecked={option.value === value}
              onPress={() => {
                onChange(option.value);
                dismissSheet();
              }}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
