import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { Icon, type ShapeProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: ComponentType<ShapeProps>;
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
