import { StyleSheet } from 'react-native';
import { space } from '../../../theme/measures';

export const styles = StyleSheet.create({
  header: { gap: space.row, paddingBottom: space.row },
});
