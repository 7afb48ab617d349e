import { StyleSheet } from 'react-native';
import { space } from '../../../theme/measures';

export const styles = StyleSheet.create({
  footer: { gap: space.s },
  noteLabel: { marginTop: space.xs },
  note: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
