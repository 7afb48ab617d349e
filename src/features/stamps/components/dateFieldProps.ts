export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. In a browser it is empty while half typed. */
  date: string;
  invalid: boolean;
  onChange: (date: string) => void;
}
