import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ToastLayer } from './layers';

interface Props {
  notice: 'stillSaving' | 'savedNotShown';
  onRetry: () => void;
}

/** Stays, below where toasts go, for as long as the screen is behind a write. */
export function WriteNotice({ notice, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const top = useSafeAreaInsets().top + size.header + space.m;
  const text = t(`storage.${notice}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <ToastLayer>
      <View
        role="status"
        pointerEvents="box-none"
        style={[styles.layer, { top }]}
      >
        <Card style={styles.card}>
          {notice === 'stillSaving' && (
            <ActivityIndicator aria-hidden color={palette.primary} />
          )}
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
          {notice === 'savedNotShown' && (
            <Button
              kind="outline"
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
        </Card>
      </View>
    </ToastLayer>
  );
}

const useStyles = themedStyles(palette => ({
  layer: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
  },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderColor: palette.inputBorder,
    boxShadow: floatingShadow,
  },
  text: { flexShrink: 1 },
}));
