import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { Sheet } from '../../../components/common/Sheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import type { Country } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import {
  NOTE_LIMIT,
  type checkStamp,
  type StampFields,
} from '../../../domain/stamp';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { DateField } from '../components/DateField';
import { styles } from './StampSheet.styles';

interface Props {
  country: Country;
  fields: StampFields;
  check: ReturnType<typeof checkStamp>;
  busy: boolean;
  lastSavedDate: string | null;
  onChange: (changes: Partial<StampFields>) => void;
  onSave: () => void;
  /** Given when editing. */
  onDelete?: () => void;
  onClose: () => void;
}

export function StampSheetView(props: Props) {
  const { country, fields, check, lastSavedDate, onChange, onDelete } = props;
  const { t } = useTranslation();
  const [initial] = useState(fields);
  return (
    <Sheet
      title={`${t(onDelete ? 'stamps.edit' : 'stamps.add')} · ${nameIn(country, useLanguage())}`}
      onClose={props.onClose}
      footer={
        <Button
          label={t('stamps.save')}
          disabled={!check.valid || props.busy}
          onPress={props.onSave}
        />
      }
    >
      <Text variant="label">{t('stamps.date')}</Text>
      <DateField
        label={t('stamps.date')}
        date={fields.visitDate}
        invalid={check.dateProblem !== null}
        onChange={visitDate => onChange({ visitDate })}
      />
      {check.dateProblem && (
        <Text role="alert" variant="detail" color="danger">
          {t(`stamps.${check.dateProblem}`)}
        </Text>
      )}
      {lastSavedDate && lastSavedDate !== initial.visitDate && (
        <ChipRow wrap label={t('stamps.shortcuts')}>
          <Chip
            label={t('stamps.useLastDate', {
              date: formatDate(t, lastSavedDate),
            })}
            selected={fields.visitDate === lastSavedDate}
            onPress={() => onChange({ visitDate: lastSavedDate })}
          />
        </ChipRow>
      )}
      <Text variant="label" style={styles.noteLabel}>
        {t('stamps.note')}
      </Text>
      <TextField
        multiline
        label={t('stamps.note')}
        placeholder={t('stamps.notePlaceholder')}
        defaultValue={initial.note}
        invalid={check.noteLength > NOTE_LIMIT}
        onChangeText={note => onChange({ note })}
        style={styles.note}
      />
      <LengthCounter length={check.noteLength} limit={NOTE_LIMIT} />
      {onDelete && (
        <Button
          kind="dangerOutline"
          icon={Trash2}
          label={t('stamps.delete')}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
