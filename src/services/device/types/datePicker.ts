export interface DatePickerProps {
  title: string;
  /** The preselected calendar date, as YYYY-MM-DD. */
  initialDate: string;
  /** Receives the chosen calendar date, as YYYY-MM-DD. */
  onPick(date: string): void;
  onCancel(): void;
}
