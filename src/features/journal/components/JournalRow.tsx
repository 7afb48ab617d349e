import { memo } from 'react';
import { Flag } from '../../../components/common/Flag';
import { Row } from '../../../components/ui/Row';
import type { Country } from '../../../domain/catalogue';

interface Props {
  country: Country;
  name: string;
  date: string;
  note: string | null;
  onOpen: (iso2: string) => void;
}

export const JournalRow = memo(
  ({ country, name, date, note, onOpen }: Props) => (
    <Row
      testID="journal-stamp"
      leading={<Flag country={country} />}
      title={name}
      detail={note ? `${date}\n${note}` : date}
      chevron
      onPress={() => onOpen(country.iso2)}
    />
  ),
);
