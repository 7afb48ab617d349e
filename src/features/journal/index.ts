export { AllStamps } from './screens/AllStamps';
