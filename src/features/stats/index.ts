export { StatsTab } from './screens/StatsTab';
