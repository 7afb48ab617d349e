import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useFieldStyles } from '../../../components/ui/TextField';
import { Touchable } from '../../../components/ui/Touchable';
import {
  EARLIEST_DATE,
  fromPickerInstant,
  toPickerInstant,
} from '../../../domain/dates';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { usePalette, useScheme } from '../../../theme/ThemeProvider';
import type { DateFieldProps } from './dateFieldProps';

export function DateField(props: DateFieldProps) {
  const { label, date, invalid, autoFocus, onChange } = props;
  const { t } = useTranslation();
  const field = useFieldStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const language = useLanguage();
  const [wheelsOpen, setWheelsOpen] = useState(false);

  // In UTC, old dates do not slip a day. Without a minimum, Android stops at 1970.
  // There is no maximum: a future date is explained, not hidden.
  const options = {
    mode: 'date' as const,
    // Wheels reach a trip of twenty years ago sooner than a calendar does.
    display: 'spinner' as const,
    timeZoneName: 'UTC',
    value: toPickerInstant(date),
    minimumDate: toPickerInstant(EARLIEST_DATE),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(fromPickerInstant(picked)),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        positiveButton: { label: t('common.ok') },
        negativeButton: { label: t('common.cancel') },
      });
    } else {
      setWheelsOpen(!wheelsOpen);
    }
  }

  const onShow = useEffectEvent(() => autoFocus && openPicker());
  useEffect(() => void onShow(), []);

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={formatDate(t, date)}
        onPress={openPicker}
        style={[field.frame, styles.row, invalid && field.invalid]}
      >
        <Text>{formatDate(t, date)}</Text>
        <Calendar size={20} strokeWidth={1.8} color={palette.textSecondary} />
      </Touchable>
      {wheelsOpen && (
        <DateTimePicker
          {...options}
          testID="date-picker"
          locale={language}
          themeVariant={scheme}
          style={styles.wheels}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wheels: { alignSelf: 'center' },
});
