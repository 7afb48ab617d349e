import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { i18n } from '../../i18n/i18n';
import {
  floatingShadow,
  motion,
  radius,
  size,
  space,
} from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ToastLayer } from './layers';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
type ToastType = keyof typeof ICONS;

export function showToast(
  text: string,
  type: ToastType = 'success',
  detail?: string,
) {
  Toast.show({ type, text1: text, text2: detail });
  // A browser ignores this, and announces the card's roles instead.
  AccessibilityInfo.announceForAccessibility(text);
  if (detail) {
    // A browser lacks this one.
    AccessibilityInfo.announceForAccessibilityWithOptions?.(detail, {
      queue: true,
    });
  }
}

export const showSaveFailed = () =>
  showToast(i18n.t('common.saveFailed'), 'error');

/** Waits for a write, and says so if it failed. */
export async function reportFailure(write: Promise<boolean>) {
  const saved = await write;
  if (!saved) {
    showSaveFailed();
  }
  return saved;
}

function ToastCard(props: ToastConfigParams<unknown>) {
  const { type, text1, text2, isVisible } = props;
  const styles = useStyles();
  return isVisible ? (
    <View style={styles.card}>
      <Icon
        shape={ICONS[type as ToastType]}
        size={20}
        color={type === 'error' ? 'danger' : 'primary'}
      />
      <View style={styles.texts}>
        <Text role="alert" variant="label">
          {text1}
        </Text>
        {!!text2 && (
          <Text role="status" variant="detail" color="textSecondary">
            {text2}
          </Text>
        )}
      </View>
    </View>
  ) : null;
}

const renderCard = (params: ToastConfigParams<unknown>) => (
  <ToastCard {...params} />
);
const config = { success: renderCard, info: renderCard, error: renderCard };

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <ToastLayer>
      <View style={styles.layer}>
        <Toast
          config={config}
          topOffset={top + space.s}
          visibilityTime={motion.toast}
          swipeable={false}
        />
      </View>
    </ToastLayer>
  );
}

const useStyles = themedStyles(palette => ({
  // Touches pass through, so a toast never blocks the header beneath it.
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  card: {
    pointerEvents: 'none',
    minHeight: size.target,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: floatingShadow,
  },
  texts: { flexShrink: 1 },
}));
