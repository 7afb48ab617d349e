import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CountryFilters } from '../domain/search';

export type TabRoutes = {
  /** `lat`, `lng` and `zoom` come from an address, unchecked. `show` is a code to frame. */
  Map: { lat?: string; lng?: string; zoom?: string; show?: string } | undefined;
  /** Arriving with a filter replaces the search and the chips. */
  Countries: Partial<Omit<CountryFilters, 'query'>> | undefined;
  Assistant: undefined;
  Stats: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CountryDetail: { iso2: string };
  /** `moveTo` is the country that MoveStamp chose for the stamp. */
  StampSheet: { iso2: string; stampId?: string; moveTo?: string };
  MoveStamp: { iso2: string; stampId: string };
  /** Stamps the countries of the selection. */
  TripSheet: undefined;
  AllStamps: { year?: string } | undefined;
  RandomPicker: undefined;
  CountryChooser: undefined;
  ChatHistory: undefined;
  Credits: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
