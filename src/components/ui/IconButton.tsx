import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { size } from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton(props: Props) {
  const { label, icon, color = 'text', style, ...rest } = props;
  return (
    <Touchable aria-label={label} {...rest} style={[styles.target, style]}>
      <Icon shape={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
