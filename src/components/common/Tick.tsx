import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Icon } from '../ui/Icon';

/** The box of a row that is itself the checkbox. */
export function Tick({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon shape={Check} size={18} color="onPrimary" />}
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
