import { StyleSheet } from 'react-native';
import { size, space } from '../../../theme/measures';

export const styles = StyleSheet.create({
  // As tall as the card and its button, so that the sheet holds still between picks.
  stage: { minHeight: 158, justifyContent: 'center', gap: space.row },
  action: { minHeight: size.button },
});
