import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common/toast';
import { COUNTRIES, findCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import { readAddress } from '../../../domain/map/address';
import { WORLD, type Subject } from '../../../domain/map/framing';
import { getLand, type Land } from '../../../domain/map/lands';
import { useLanguage } from '../../../i18n/useLanguage';
import { useJournal } from '../../../store/journal';
import type { StackRoutes, TabRoutes } from '../../../types/routes';
import { useEarned } from '../hooks/useEarned';
import { MapTabView } from './MapTab.view';

export function MapTab() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation =
    useNavigation<NavigationProp<StackRoutes & TabRoutes, 'Map'>>();
  const { lat, lng, zoom, show } =
    useRoute<RouteProp<TabRoutes, 'Map'>>().params ?? {};
  const statuses = useJournal(journal => journal.statuses);
  const earned = useEarned();

  const address = useMemo(
    () => readAddress({ lat, lng, zoom }),
    [lat, lng, zoom],
  );
  const [subject, setSubject] = useState<Subject | null>(address ?? WORLD);
  const [outlined, setOutlined] = useState<Land | null>(null);

  useEffect(() => {
    if (address) {
      setSubject(address);
    }
  }, [address]);

  useEffect(() => {
    const country = findCountry(show);
    if (country) {
      setSubject({ country: country.iso2 });
      setOutlined(getLand(country.iso2));
      // Cleared, so that asking for the same country again is a change.
      navigation.setParams({ show: undefined });
    }
  }, [show, navigation]);

  const onMove = useCallback(() => setSubject(null), []);
  const onTap = useCallback(
    (land: Land) => {
      setOutlined(null);
      if (land.isCountry) {
        navigation.navigate('CountryDetail', { iso2: land.code });
      } else {
        const name = nameIn(land, language);
        showToast(
          t('map.otherLand', { name, total: COUNTRIES.length }),
          'info',
        );
      }
    },
    [navigation, t, language],
  );

  return (
    <MapTabView
      statuses={statuses}
      subject={subject}
      outlined={outlined}
      earned={earned}
      onTap={onTap}
      onMove={onMove}
      onChooseRegion={region => {
        setSubject({ region });
        setOutlined(null);
      }}
      onSurprise={() => navigation.navigate('RandomPicker')}
      onOpenList={() => navigation.navigate('Countries')}
    />
  );
}
