import { View } from 'react-native';
import { radius, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, on, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  label: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: palette.card,
  },
}));
