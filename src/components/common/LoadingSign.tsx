import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { usePalette } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

export function LoadingSign() {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.page}>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={usePalette().primary}
      />
      <Text color="textSecondary">{t('storage.opening')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.m,
  },
});
