import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { Sheet } from '../../../components/common/Sheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { getCountry } from '../../../domain/catalogue';
import type { VisitDate } from '../../../domain/dates';
import { nameIn } from '../../../domain/language';
import {
  NOTE_LIMIT,
  type checkStamp,
  type StampFields,
} from '../../../domain/stamp';
import { useLanguage } from '../../../i18n/useLanguage';
import { VisitDateField } from '../components/VisitDateField';
import { styles } from './StampSheet.styles';

interface Props {
  /** The countries that saving stamps. */
  codes: readonly string[];
  fields: StampFields;
  check: ReturnType<typeof checkStamp>;
  lastAdded: VisitDate | null;
  focusDate?: boolean;
  /** A write is under way, and would miss anything typed now. */
  busy: boolean;
  /** Given for a stamp that exists. `from` is the country that has it. */
  editing?: { from: string; onMove: () => void; onDelete: () => void };
  onChange: (changes: Partial<StampFields>) => void;
  onSave: () => void;
  /** Given for a trip. */
  onSaveAndNext?: () => void;
  onClose: () => void;
}

export function StampSheetView(props: Props) {
  const { codes, fields, check, busy, editing, onChange, onSaveAndNext } =
    props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [initialNote] = useState(fields.note);
  const nameOf = (iso2: string) => nameIn(getCountry(iso2), language);
  const names = codes.map(nameOf).join(t('common.listSeparator'));
  // The same from one render to the next, so that neither the note nor a save redraws the date.
  const { visitDate, precision } = fields;
  const date = useMemo(
    () => ({ visitDate, precision }),
    [visitDate, precision],
  );
  const busyNow = useRef(busy);
  busyNow.current = busy;
  const changeDate = useCallback(
    (changes: Partial<VisitDate>) => busyNow.current || onChange(changes),
    [onChange],
  );
  const cannotSave = !check.valid || busy;

  return (
    <Sheet
      title={
        codes.length > 1
          ? t('trip.title', { total: codes.length })
          : `${t(editing ? 'stamps.edit' : 'stamps.add')} · ${names}`
      }
      onClose={props.onClose}
      footer={
        <View style={styles.footer}>
          <Button
            label={t('stamps.save')}
            disabled={cannotSave}
            onPress={props.onSave}
          />
          {onSaveAndNext && (
            <Button
              kind="outline"
              label={t('trip.saveAndNext')}
              disabled={cannotSave}
              onPress={onSaveAndNext}
            />
          )}
        </View>
      }
    >
      {codes.length > 1 && (
        <Text testID="trip-countries" variant="detail" color="textSecondary">
          {names}
        </Text>
      )}
      <VisitDateField
        value={date}
        problem={check.dateProblem}
        lastAdded={props.lastAdded}
        autoFocus={props.focusDate}
        onChange={changeDate}
      />
      <Text variant="label" style={styles.noteLabel}>
        {t('stamps.note')}
      </Text>
      <TextField
        multiline
        readOnly={busy}
        label={t('stamps.note')}
        placeholder={t('stamps.notePlaceholder')}
        defaultValue={initialNote}
        invalid={check.noteLength > NOTE_LIMIT}
        onChangeText={note => onChange({ note })}
        style={styles.note}
      />
      <LengthCounter length={check.noteLength} limit={NOTE_LIMIT} />
      {editing && (
        <>
          {editing.from !== codes[0] && (
            <Text role="status" variant="detail" color="primary">
              {t('stamps.willMove', { from: nameOf(editing.from), to: names })}
            </Text>
          )}
          <Button
            kind="outline"
            icon={ArrowRightLeft}
            label={t('stamps.move')}
            disabled={busy}
            onPress={editing.onMove}
          />
          <Button
            kind="dangerOutline"
            icon={Trash2}
            label={t('stamps.delete')}
            disabled={busy}
            onPress={editing.onDelete}
          />
        </>
      )}
    </Sheet>
  );
}
