import type { ScreenProps } from '../../../types/routes';
import { CreditsView } from './Credits.view';

export function Credits({ navigation }: ScreenProps<'Credits'>) {
  return <CreditsView onBack={navigation.goBack} />;
}
