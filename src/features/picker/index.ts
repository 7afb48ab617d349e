export { RandomPicker } from './screens/RandomPicker';
