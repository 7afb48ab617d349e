import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';

/** Side by side while their labels fit, and stacked when they do not. */
export function ButtonPair({ children }: { children: ReactNode }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, button => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
