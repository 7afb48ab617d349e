export { AssistantTab } from './screens/AssistantTab';
export { ChatHistory } from './screens/ChatHistory';
export { CountryChooser } from './screens/CountryChooser';
