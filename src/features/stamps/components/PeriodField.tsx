import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';
import { selectText } from '../../../components/ui/selectText';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { useFieldStyles } from '../../../components/ui/TextField';
import { monthOf, yearOf } from '../../../domain/dates';
import { formatMonth } from '../../../i18n/formatDate';
import { useScheme } from '../../../theme/ThemeProvider';
import type { DateFieldProps } from './dateFieldProps';

const YEAR_DIGITS = 4;
const MONTHS = '01 02 03 04 05 06 07 08 09 10 11 12'.split(' ');

/** A typed year, which is four keys however long ago it was, and perhaps a month in it. */
export function PeriodField(props: DateFieldProps & { withMonth: boolean }) {
  const { label, date, invalid, autoFocus, withMonth, onChange } = props;
  const { t } = useTranslation();
  const field = useFieldStyles();
  const year = yearOf(date);
  const month = monthOf(date);

  function changeYear(text: string) {
    // A Chinese keyboard may type full-width digits.
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    onChange(`${digits}-${month}-01`);
    if (withMonth && digits.length === YEAR_DIGITS) {
      // The keypad hides the months, and has no return key on iOS.
      Keyboard.dismiss();
    }
  }

  return (
    <>
      {/* Not TextField: digits need no input method, and "Last used" has to set them. */}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        keyboardAppearance={useScheme()}
        maxLength={YEAR_DIGITS}
        autoFocus={autoFocus}
        value={year}
        onFocus={event => selectText(event.target as TextInput, year)}
        onChangeText={changeYear}
        style={[field.frame, field.text, invalid && field.invalid]}
      />
      {withMonth && (
        <ChoiceChips
          wrap
          label={t('stamps.monthField')}
          options={MONTHS}
          chosen={month}
          labelOf={digits => formatMonth(t, digits)}
          onChoose={digits => onChange(`${year}-${digits}-01`)}
        />
      )}
    </>
  );
}
