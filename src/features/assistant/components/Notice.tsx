import Clock from 'lucide-react-native/icons/clock';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { SENDS_PER_HOUR } from '../../../domain/rateLimit';
import { space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

const ICONS = {
  notSetUp: Unplug,
  offline: WifiOff,
  limited: Clock,
  relayLimited: Clock,
};

/** Why nothing can be sent now. */
export type Hindrance = keyof typeof ICONS;

export const isCountdown = (hindrance: Hindrance) => ICONS[hindrance] === Clock;

const twoDigits = (part: number) => String(part % 60).padStart(2, '0');

function asClock(seconds: number) {
  const minutes = Math.floor(seconds / 60);
  return minutes > 60
    ? `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
}

export function Notice({
  hindrance,
  secondsToWait,
}: {
  hindrance: Hindrance;
  secondsToWait: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // An alert would read the countdown aloud every second.
    <View
      accessible
      role={isCountdown(hindrance) ? 'timer' : 'alert'}
      style={styles.banner}
    >
      <Icon shape={ICONS[hindrance]} size={18} color="wishText" />
      <Text variant="label" color="wishText" style={styles.text}>
        {t(`assistant.${hindrance}`, {
          limit: SENDS_PER_HOUR,
          time: asClock(secondsToWait),
        })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.row,
    backgroundColor: palette.wishTint,
  },
  text: { flex: 1 },
}));
