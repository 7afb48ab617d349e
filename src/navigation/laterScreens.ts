// Every screen but the map, which is all that launch needs.
export {
  AssistantTab,
  ChatHistory,
  CountryChooser,
} from '../features/assistant';
export { CountriesTab, CountryDetail } from '../features/countries';
export { AllStamps } from '../features/journal';
export { RandomPicker } from '../features/picker';
export { Credits, ProfileTab } from '../features/profile';
export { MoveStamp, StampSheet, TripSheet } from '../features/stamps';
export { StatsTab } from '../features/stats';
