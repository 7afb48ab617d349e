import { StyleSheet } from 'react-native';
import { space } from '../../../theme/measures';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { marginHorizontal: space.m, marginVertical: space.s },
});
