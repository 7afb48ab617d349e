export { StampSheet } from './screens/StampSheet';
