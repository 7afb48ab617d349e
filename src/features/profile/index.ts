export { Credits } from './screens/Credits';
export { ProfileTab } from './screens/ProfileTab';
