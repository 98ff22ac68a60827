import DateTimePicker from '@react-native-community/datetimepicker';
import { useColors, useThemeName } from '../../ui/theme';
import { toCalendarDate, toLocalNoon } from './calendar-date';
import type { DatePickerProps } from './date-picker-props';

/** The iOS compact picker, which opens the system calendar in a popover. */
export function DatePicker({ label, date, maximumDate, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      accentColor={useColors().tint}
      themeVariant={useThemeName()}
      value={toLocalNoon(date)}
      maximumDate={toLocalNoon(maximumDate)}
      onValueChange={(_, instant) => onChange(toCalendarDate(instant))}
    />
  );
}
