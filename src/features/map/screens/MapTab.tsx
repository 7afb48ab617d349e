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
import {
  homeMeridian,
  WORLD,
  type Region,
  type Subject,
} from '../../../domain/map/framing';
import { getLand, type Land } from '../../../domain/map/lands';
import { useSelectionBack } from '../../../hooks/useSelectionBack';
import { useShowCountries } from '../../../hooks/useShowCountries';
import { useLanguage } from '../../../i18n/useLanguage';
import { useJournal } from '../../../store/journal';
import { keepLastView, lastView } from '../../../store/mapView';
import {
  startSelecting,
  stopSelecting,
  toggleSelected,
  useSelection,
} from '../../../store/selection';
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
  const selected = useSelection(selection => selection.codes);
  const earned = useEarned();
  const showCountries = useShowCountries();
  useSelectionBack();

  const address = useMemo(
    () =>
      (lat ?? lng ?? zoom) === undefined
        ? null
        : (readAddress({ lat, lng, zoom }) ?? WORLD),
    [lat, lng, zoom],
  );
  const [subject, setSubject] = useState<Subject | null>(
    () => address ?? lastView ?? homeMeridian(new Date().getFullYear()),
  );
  const [shown, setShown] = useState<Land | null>(null);

  useEffect(() => {
    if (address) {
      setSubject(address);
    }
  }, [address]);

  useEffect(() => {
    const country = findCountry(show);
    if (country) {
      setSubject({ country: country.iso2 });
      setShown(getLand(country.iso2));
      // Cleared, so that asking for the same country again is a change.
      navigation.setParams({ show: undefined });
    }
  }, [show, navigation]);

  const actions = useMemo(
    () => ({
      onMove: () => setSubject(null),
      onLift: () => setShown(null),
      onAim({ code, isCountry }: Land) {
        if (isCountry) {
          navigation.preload('CountryDetail', { iso2: code });
        }
      },
      onChooseRegion(region: Region) {
        setSubject({ region });
        setShown(null);
      },
      onSurprise: () => navigation.navigate('RandomPicker'),
      onOpenList: () => showCountries(),
      onContinue: () => navigation.navigate('TripSheet'),
    }),
    [navigation, showCountries],
  );

  const onTap = useCallback(
    (land: Land) => {
      // Something else may have been pressed while a double tap was being ruled out.
      if (!navigation.isFocused()) {
        return;
      }
      if (!land.isCountry) {
        const name = nameIn(land, language);
        showToast(
          t('map.otherLand', { name, total: COUNTRIES.length }),
          'info',
        );
      } else if (useSelection.getState().codes) {
        toggleSelected(land.code);
      } else {
        navigation.navigate('CountryDetail', { iso2: land.code });
      }
    },
    [navigation, t, language],
  );

  return (
    <MapTabView
      {...actions}
      statuses={statuses}
      selected={selected}
      subject={subject}
      shown={shown}
      earned={earned}
      onTap={onTap}
      onRestAt={keepLastView}
      onStartSelecting={startSelecting}
      onCancelSelecting={stopSelecting}
    />
  );
}
