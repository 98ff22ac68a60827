import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useColors,
  useThemeName,
} from '../../ui/theme';
import type { DatePickerProps } from './date-picker-props';

/** The browser's date input. A typed date can exceed `max`, so the form validates it too. */
export function DatePicker({ label, date, maximumDate, onChange }: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      max={maximumDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: spacing.md,
        border: 'none',
        borderRadius: radii.control,
        outlineColor: colors.tint,
        backgroundColor: colors.fill,
        color: colors.text,
        colorScheme: useThemeName(),
        fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, sans-serif',
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
