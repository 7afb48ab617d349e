import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../../components/common/Flag';
import { Row } from '../../../components/ui/Row';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Stamp } from '../../../domain/stamp';
import { formatVisit } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';

interface Props {
  stamps: Stamp[];
  onOpenCountry: (iso2: string) => void;
}

export const RecentStamps = memo(({ stamps, onOpenCountry }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  return stamps.map(stamp => (
    <Row
      key={stamp.id}
      testID="recent-stamp"
      leading={<Flag country={getCountry(stamp.countryIso2)} />}
      title={nameIn(getCountry(stamp.countryIso2), language)}
      detail={formatVisit(t, stamp)}
      chevron
      onPress={() => onOpenCountry(stamp.countryIso2)}
    />
  ));
});
