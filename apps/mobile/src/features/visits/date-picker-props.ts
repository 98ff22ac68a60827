/** Dates are calendar dates, YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  date: string;
  maximumDate: string;
  onChange: (date: string) => void;
}
