import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';

/** The box of a row that is itself the checkbox. */
export function Tick({ checked }: { checked: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Check size={16} strokeWidth={3} color={palette.onPrimary} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.inputBorder,
    borderRadius: radius.badge,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
