import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import type { Size } from '../../../domain/map/camera';
import type { Point } from '../../../domain/map/geometry';
import { floatingShadow, radius, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

/** Points above the finger, which hides what is nearer. */
const LIFT = 44;

/** Says what lies under a resting finger, so that a miss can be seen before it opens anything. */
export function FingerName({
  name,
  finger,
  view,
}: {
  name: string;
  finger: Point;
  view: Size;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { bottom: view.height - finger.y + LIFT }]}>
      {/* The two gaps share what the name leaves, so it follows the finger and stays on the screen. */}
      <View style={{ flex: finger.x }} />
      <View testID="finger-name" style={styles.bubble}>
        <Text variant="label">{name}</Text>
      </View>
      <View style={{ flex: view.width - finger.x }} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    zIndex: 1,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
    boxShadow: floatingShadow,
  },
}));
