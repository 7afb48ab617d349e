import type { LucideIcon } from 'lucide-react-native';
import { radius, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  primary: 'onPrimary',
  danger: 'onDanger',
  outline: 'text',
  dangerOutline: 'danger',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  kind?: keyof typeof INK;
}

export function Button(props: Props) {
  const { label, icon, kind = 'primary', style, ...rest } = props;
  const styles = useStyles();
  const solid = kind === 'primary' || kind === 'danger';
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, solid ? styles[kind] : styles.outline, style]}
    >
      {icon && <Icon shape={icon} size={solid ? 22 : 18} color={INK[kind]} />}
      <Text
        variant={solid ? 'button' : 'label'}
        color={INK[kind]}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: palette.primary },
  danger: { backgroundColor: palette.danger },
  outline: {
    minHeight: size.target,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
