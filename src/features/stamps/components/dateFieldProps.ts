export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. In a browser it is empty while half typed. */
  date: string;
  invalid: boolean;
  /** Ready for a date as soon as it is shown. */
  autoFocus: boolean;
  onChange: (date: string) => void;
}
