import { EARLIEST_DATE } from '../../../domain/dates';
import { fontFamily, radius, size, typeScale } from '../../../theme/measures';
import { usePalette } from '../../../theme/ThemeProvider';
import type { DateFieldProps } from './dateFieldProps';

export function DateField(props: DateFieldProps) {
  const { label, date, invalid, autoFocus, onChange } = props;
  const palette = usePalette();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.target,
    padding: '0 14px',
    border: `1px solid ${invalid ? palette.danger : palette.inputBorder}`,
    borderRadius: radius.card,
    background: palette.card,
    color: palette.text,
    fontFamily,
    fontSize: typeScale.body.fontSize,
  } as const;
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      autoFocus={autoFocus}
      min={EARLIEST_DATE}
      // Holds the year to four digits. A future date is explained, not hidden.
      max="9999-12-31"
      value={date}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}
