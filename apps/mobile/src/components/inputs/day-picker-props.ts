import type { Day } from '@bank/contract/days';
import { dateToDay, dayToDate } from '../../core/i18n/dates';

export interface DayRange {
  earliest?: Day;
  latest?: Day;
}

export interface DayPickerProps extends DayRange {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
}

/** The native pickers work in instants, which are converted through the phone's own calendar. */
export const nativePickerProps = ({ value, earliest, latest, onChange }: DayPickerProps) => ({
  mode: 'date' as const,
  value: dayToDate(value),
  minimumDate: earliest ? dayToDate(earliest) : undefined,
  maximumDate: latest ? dayToDate(latest) : undefined,
  onValueChange: (_event: unknown, date: Date) => onChange(dateToDay(date)),
});
