import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { reportFailure, showToast } from '../../../components/common/toast';
import { useBackup } from '../../../hooks/useBackup';
import { useShowCountries } from '../../../hooks/useShowCountries';
import { useJournal } from '../../../store/journal';
import { eraseAllData } from '../../../store/lifecycle';
import { updateSettings, useSettings } from '../../../store/settings';
import { EraseDialogs } from '../components/EraseDialogs';
import { ProfileTabView } from './ProfileTab.view';

export function ProfileTab() {
  const navigation = useNavigation();
  const { i18n } = useTranslation();
  const recent = useJournal(state => state.recent);
  const visits = useJournal(state => state.visits);
  const settings = useSettings();
  const backup = useBackup();
  const showCountries = useShowCountries();
  const [erasing, setErasing] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  // The same functions each time, so that a dialog or a setting redraws neither list.
  const openCountry = useCallback(
    (iso2: string) => navigation.navigate('CountryDetail', { iso2 }),
    [navigation],
  );
  const openAllStamps = useCallback(
    (year?: string) => navigation.navigate('AllStamps', { year }),
    [navigation],
  );

  async function erase() {
    setErasing(false);
    if (await reportFailure(eraseAllData())) {
      // Not this render's `t`: the erase may have changed the language.
      showToast(i18n.t('profile.erased'));
    }
  }

  return (
    <>
      <ProfileTabView
        recent={recent}
        visits={visits}
        settings={settings}
        busy={backup.busy}
        scroller={scroller}
        onOpenCountry={openCountry}
        onAllStamps={openAllStamps}
        onBrowse={() => showCountries()}
        onSettings={changes => reportFailure(updateSettings(changes))}
        onSaveBackup={backup.save}
        onRestoreBackup={backup.restore}
        onCredits={() => navigation.navigate('Credits')}
        onErase={() => setErasing(true)}
      />
      {backup.dialog}
      {erasing && (
        <EraseDialogs onErase={erase} onCancel={() => setErasing(false)} />
      )}
    </>
  );
}
