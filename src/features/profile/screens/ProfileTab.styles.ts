import { StyleSheet } from 'react-native';
import { space } from '../../../theme/measures';

export const styles = StyleSheet.create({
  journey: { gap: space.row },
  footnote: { textAlign: 'center' },
});
