export { CrashRescue } from './screens/CrashRescue';
export { StorageRescue } from './screens/StorageRescue';
