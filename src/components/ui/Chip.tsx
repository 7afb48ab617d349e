import type { Ref } from 'react';
import type { View } from 'react-native';
import { radius, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected?: boolean;
  /** Lies over the map, where a solid primary chip would dissolve over a visited country. */
  floating?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

export function Chip(props: Props) {
  const { label, selected = false, floating, onPress, ref } = props;
  const styles = useStyles();
  const chosen = floating ? styles.outlined : styles.filled;
  const chosenInk = floating ? 'primary' : 'onPrimary';
  return (
    <Touchable
      ref={ref}
      onPress={onPress}
      // A phone reads the first of these, a browser the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={styles.target}
    >
      <Text
        variant="label"
        color={selected ? chosenInk : 'textSecondary'}
        style={[styles.pill, selected && chosen]}
      >
        {label}
      </Text>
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
    overflow: 'hidden',
    textAlign: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  filled: { backgroundColor: palette.primary, borderColor: palette.primary },
  outlined: {
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: palette.primary,
  },
}));
