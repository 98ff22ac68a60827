import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { Chip } from '../../ui/chip';
import { formatVisitDate, toCalendarDate, toLocalNoon } from './calendar-date';
import type { DatePickerProps } from './date-picker-props';

/** Android has no inline picker, so a chip opens the system dialog. */
export function DatePicker({ date, maximumDate, onChange }: DatePickerProps) {
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(date),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_, instant) => onChange(toCalendarDate(instant)),
    });
  return (
    <Chip
      role="button"
      label={formatVisitDate(date)}
      trailingGlyph={Calendar}
      isSelected={false}
      onPress={openDialog}
    />
  );
}
