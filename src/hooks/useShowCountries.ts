import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabRoutes } from '../types/routes';

/** Opens the Countries tab with just these filters, whatever was left on there. */
export function useShowCountries() {
  const navigation = useNavigation();
  return useCallback(
    ({ continent = 'all', status = 'all' }: TabRoutes['Countries'] = {}) =>
      navigation.navigate(
        'Tabs',
        {
          screen: 'Countries',
          params: { continent, status },
        },
        { pop: true },
      ),
    [navigation],
  );
}
