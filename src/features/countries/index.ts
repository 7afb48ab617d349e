export { CountriesTab } from './screens/CountriesTab';
export { CountryDetail } from './screens/CountryDetail';
