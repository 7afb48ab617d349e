import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';

/** A turned corner. As an icon it would cost each row three native views and a bitmap. */
export const Chevron = () => <View style={useStyles().corner} />;

const useStyles = themedStyles(palette => ({
  corner: {
    width: 9,
    height: 9,
    marginLeft: 4,
    marginRight: 7,
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderColor: palette.textSecondary,
    transform: [{ rotate: '45deg' }],
  },
}));
