import { useCallback } from 'react';
import { useShowCountries } from '../../../hooks/useShowCountries';
import { useStamps } from '../../../hooks/useStamps';
import type { ScreenProps } from '../../../types/routes';
import { useStampYears } from '../hooks/useStampYears';
import { AllStampsView } from './AllStamps.view';

export function AllStamps({ route, navigation }: ScreenProps<'AllStamps'>) {
  const year = route.params?.year;
  const { stamps, loadMore, retryLoad } = useStamps({ year });
  const { years, retryLoad: retryYears } = useStampYears();
  const showCountries = useShowCountries();
  const open = useCallback(
    (iso2: string) => navigation.navigate('CountryDetail', { iso2 }),
    [navigation],
  );
  function retry() {
    retryLoad?.();
    retryYears?.();
  }
  return (
    <AllStampsView
      year={year}
      years={years}
      stamps={stamps}
      onRetryLoad={(retryLoad || retryYears) && retry}
      onEndReached={loadMore}
      onChooseYear={chosen => navigation.setParams({ year: chosen })}
      onOpen={open}
      onBrowse={() => showCountries()}
      onBack={navigation.goBack}
    />
  );
}
