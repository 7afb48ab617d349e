import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteStampDialog } from '../../../components/common/DeleteStampDialog';
import { reportFailure, showToast } from '../../../components/common/toast';
import { getCountry } from '../../../domain/catalogue';
import type { Stamp } from '../../../domain/stamp';
import { useStamps } from '../../../hooks/useStamps';
import { startNewChat } from '../../../store/chats';
import { deleteStamp, setWish, useStatus } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';
import { CountryDetailView } from './CountryDetail.view';

export function CountryDetail({
  route,
  navigation,
}: ScreenProps<'CountryDetail'>) {
  const { iso2 } = route.params;
  const { t } = useTranslation();
  const status = useStatus(iso2);
  const { stamps, retryLoad } = useStamps(iso2);
  const [toDelete, setToDelete] = useState<Stamp | null>(null);
  const edit = useCallback(
    (stamp: Stamp) =>
      navigation.navigate('StampSheet', { iso2, stampId: stamp.id }),
    [navigation, iso2],
  );

  async function confirmDelete(stamp: Stamp) {
    setToDelete(null);
    if (await reportFailure(deleteStamp(stamp))) {
      showToast(t('stamps.deleted'));
    }
  }

  return (
    <>
      <CountryDetailView
        country={getCountry(iso2)}
        status={status}
        stamps={stamps}
        onRetryLoad={retryLoad}
        onBack={navigation.goBack}
        onStamp={() => navigation.navigate('StampSheet', { iso2 })}
        onWish={wished => reportFailure(setWish(iso2, wished))}
        onAsk={() => {
          startNewChat(iso2);
          navigation.popTo('Tabs', { screen: 'Assistant' });
        }}
        onShowOnMap={() =>
          navigation.popTo('Tabs', { screen: 'Map', params: { show: iso2 } })
        }
        onEdit={edit}
        onDelete={setToDelete}
      />
      {toDelete && (
        <DeleteStampDialog
          stamp={toDelete}
          onConfirm={() => confirmDelete(toDelete)}
          onCancel={() => setToDelete(null)}
        />
      )}
    </>
  );
}
