import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure, showToast } from '../../../components/common/toast';
import { useJournalSoon } from '../../../hooks/useJournalSoon';
import { eraseAllData } from '../../../store/lifecycle';
import { updateSettings, useSettings } from '../../../store/settings';
import { EraseDialogs } from '../components/EraseDialogs';
import { ProfileTabView } from './ProfileTab.view';

export function ProfileTab() {
  const navigation = useNavigation();
  const { i18n } = useTranslation();
  const recent = useJournalSoon('recent');
  const visits = useJournalSoon('visits');
  const settings = useSettings();
  const [erasing, setErasing] = useState(false);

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
        onOpenCountry={iso2 => navigation.navigate('CountryDetail', { iso2 })}
        onBrowse={() => navigation.navigate('Tabs', { screen: 'Countries' })}
        onSettings={changes => reportFailure(updateSettings(changes))}
        onCredits={() => navigation.navigate('Credits')}
        onErase={() => setErasing(true)}
      />
      {erasing && (
        <EraseDialogs onErase={erase} onCancel={() => setErasing(false)} />
      )}
    </>
  );
}
