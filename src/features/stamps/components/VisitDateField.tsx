import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Text } from '../../../components/ui/Text';
import {
  isSameVisit,
  PRECISIONS,
  type DateProblem,
  type Precision,
  type VisitDate,
} from '../../../domain/dates';
import { formatVisit } from '../../../i18n/formatDate';
import { space } from '../../../theme/measures';
import { DateField } from './DateField';
import { PeriodField } from './PeriodField';

interface Props {
  value: VisitDate;
  problem: DateProblem | null;
  /** Offered in one tap. */
  lastAdded: VisitDate | null;
  autoFocus?: boolean;
  onChange: (changes: Partial<VisitDate>) => void;
}

/** When a visit was: to the day, the month or the year. */
export const VisitDateField = memo((props: Props) => {
  const { value, problem, lastAdded, onChange } = props;
  const { t } = useTranslation();
  const [initial] = useState(value);
  const [autoFocus, setAutoFocus] = useState(props.autoFocus ?? false);
  const byDay = value.precision === 'day';
  // Every year passes through this on its way to four digits, so it is a hint.
  const typingYear = !byDay && problem === 'notADate';

  function choosePrecision(precision: Precision) {
    // No picker can show a half-typed date, or one before 1900.
    const showable = problem === null || problem === 'future';
    setAutoFocus(true);
    onChange({ precision, visitDate: (showable ? value : initial).visitDate });
  }

  const field = {
    date: value.visitDate,
    invalid: problem !== null && !typingYear,
    autoFocus,
    onChange: (visitDate: string) => onChange({ visitDate }),
  };
  return (
    <>
      <View style={styles.heading}>
        <Text variant="label">{t('stamps.date')}</Text>
        <View style={styles.precisions}>
          <ChoiceChips
            wrap
            label={t('stamps.precision')}
            options={PRECISIONS}
            chosen={value.precision}
            labelOf={precision => t(`stamps.${precision}`)}
            onChoose={choosePrecision}
          />
        </View>
      </View>
      {byDay ? (
        <DateField label={t('stamps.date')} {...field} />
      ) : (
        <PeriodField
          label={t('stamps.yearField')}
          withMonth={value.precision === 'month'}
          {...field}
        />
      )}
      {problem && (
        <Text
          role={typingYear ? undefined : 'alert'}
          variant="detail"
          color={typingYear ? 'textSecondary' : 'danger'}
        >
          {t(typingYear ? 'stamps.notAYear' : `stamps.${problem}`)}
        </Text>
      )}
      {lastAdded && !isSameVisit(lastAdded, initial) && (
        <ChipRow wrap label={t('stamps.shortcuts')}>
          <Chip
            label={t('stamps.useLastDate', { date: formatVisit(t, lastAdded) })}
            selected={isSameVisit(lastAdded, value)}
            onPress={() => {
              setAutoFocus(false);
              onChange(lastAdded);
            }}
          />
        </ChipRow>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  precisions: { maxWidth: '100%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
