import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CountrySearch } from '../../../components/common/CountrySearch';
import { useJournal } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';

/** Chooses the right country for the stamp in the sheet beneath, whose Save then moves it. */
export function MoveStamp({ route, navigation }: ScreenProps<'MoveStamp'>) {
  const { t } = useTranslation();
  const statuses = useJournal(state => state.statuses);
  const choose = useCallback(
    (moveTo: string) =>
      navigation.popTo('StampSheet', { ...route.params, moveTo }),
    [navigation, route.params],
  );
  return (
    <CountrySearch
      title={t('stamps.move')}
      statuses={statuses}
      onChoose={choose}
      onBack={navigation.goBack}
    />
  );
}
