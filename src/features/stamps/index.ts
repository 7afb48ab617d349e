export { MoveStamp } from './screens/MoveStamp';
export { StampSheet } from './screens/StampSheet';
export { TripSheet } from './screens/TripSheet';
