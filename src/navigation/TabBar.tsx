import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { size, space } from '../theme/measures';
import { themedStyles } from '../theme/themedStyles';
import type { TabRoutes } from '../types/routes';

const ICONS = {
  Map,
  Countries: List,
  Assistant: Sparkles,
  Stats: ChartPie,
  Profile: User,
};

// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  name: keyof TabRoutes;
  routeKey: string;
  selected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(({ name, routeKey, selected, navigation }: TabProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = selected ? 'primary' : 'textSecondary';
  function open() {
    // The tab in view scrolls to its top on this.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!selected) {
      navigation.navigate(name);
    }
  }
  return (
    <Touchable
      role={TAB_ROLE}
      testID={`tab-${name}`}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tab.${name}`)}
      onPress={open}
      style={styles.tab}
    >
      <Icon shape={ICONS[name]} size={24} color={color} />
      {/* Five labels fit no larger. iOS enlarges one on a long press. */}
      <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.2}>
        {t(`tab.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const clear = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, clear]}>
      {state.routes.map(({ name, key }, index) => (
        <Tab
          key={name}
          name={name as keyof TabRoutes}
          routeKey={key}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    minHeight: size.header + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
