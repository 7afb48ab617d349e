import { View } from 'react-native';
import { radius, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected = false, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      // A phone reads the first of these, a browser the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onPrimary' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
