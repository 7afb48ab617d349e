import { useCallback, useMemo, useState } from 'react';
import { DeleteStampDialog } from '../../../components/common/DeleteStampDialog';
import { reportFailure } from '../../../components/common/toast';
import { getCountry } from '../../../domain/catalogue';
import type { Stamp } from '../../../domain/stamp';
import { deleteAndReport } from '../../../hooks/deleteAndReport';
import { useStamps } from '../../../hooks/useStamps';
import { startNewChat } from '../../../store/chats';
import { setWish, useStatus, useVisit } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';
import { CountryDetailView } from './CountryDetail.view';

export function CountryDetail({
  route,
  navigation,
}: ScreenProps<'CountryDetail'>) {
  const { iso2 } = route.params;
  const status = useStatus(iso2);
  const stampCount = useVisit(iso2)?.stampCount ?? 0;
  const { stamps, loadMore, retryLoad } = useStamps({ iso2 });
  const [toDelete, setToDelete] = useState<Stamp | null>(null);
  const edit = useCallback(
    (stamp: Stamp) =>
      navigation.navigate('StampSheet', { iso2, stampId: stamp.id }),
    [navigation, iso2],
  );
  const actions = useMemo(
    () => ({
      onStamp: () => navigation.navigate('StampSheet', { iso2 }),
      onWish: (wished: boolean) => reportFailure(setWish(iso2, wished)),
      onAsk() {
        startNewChat(iso2);
        navigation.popTo('Tabs', { screen: 'Assistant' });
      },
      onShowOnMap: () =>
        navigation.popTo('Tabs', { screen: 'Map', params: { show: iso2 } }),
    }),
    [navigation, iso2],
  );

  return (
    <>
      <CountryDetailView
        country={getCountry(iso2)}
        status={status}
        stampCount={stampCount}
        stamps={stamps}
        onEndReached={loadMore}
        onRetryLoad={retryLoad}
        onBack={navigation.goBack}
        actions={actions}
        onEdit={edit}
        onDelete={setToDelete}
      />
      {toDelete && (
        <DeleteStampDialog
          stamp={toDelete}
          onConfirm={() => {
            setToDelete(null);
            void deleteAndReport(toDelete);
          }}
          onCancel={() => setToDelete(null)}
        />
      )}
    </>
  );
}
