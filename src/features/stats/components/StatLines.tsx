// The lines of Stats, each of which opens what it counts. A save redraws only those that it changes.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../../components/ui/Chevron';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Continent } from '../../../domain/catalogue';
import { size, space } from '../../../theme/measures';

const INK = { visited: 'primary', wish: 'wishText', stamps: 'text' } as const;
export type Counted = keyof typeof INK;

interface CountProps {
  counted: Counted;
  label: string;
  value: number;
  onOpen: (counted: Counted) => void;
}

export const CountLine = memo(
  ({ counted, label, value, onOpen }: CountProps) => (
    <Touchable
      onPress={() => onOpen(counted)}
      style={[styles.line, styles.count]}
    >
      <Text variant="detail" color="textSecondary" style={styles.name}>
        {label}
      </Text>
      <Text testID={`count-${counted}`} variant="headline" color={INK[counted]}>
        {value}
      </Text>
      <Chevron />
    </Touchable>
  ),
);

interface ContinentProps {
  continent: Continent;
  label: string;
  visited: number;
  total: number;
  onOpen: (filters: { continent: Continent }) => void;
}

export const ContinentLine = memo((props: ContinentProps) => {
  const { continent, label, visited, total, onOpen } = props;
  const share = `${visited} / ${total}`;
  return (
    <Touchable
      aria-label={`${label} ${share}`}
      onPress={() => onOpen({ continent })}
      style={styles.continent}
    >
      <View style={styles.line}>
        <Text variant="label" style={styles.name}>
          {label}
        </Text>
        <Text
          testID={`count-${continent}`}
          variant="detail"
          color="textSecondary"
        >
          {share}
        </Text>
      </View>
      <ProgressBar label={label} value={visited} total={total} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flexGrow: 1, flexShrink: 1 },
  count: { minHeight: size.target },
  continent: {
    minHeight: size.target,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
  },
});
