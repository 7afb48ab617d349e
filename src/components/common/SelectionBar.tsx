import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  count: number;
  onCancel: () => void;
  onContinue: () => void;
}

/** Counts the countries picked for a trip. It spans the screen, just above the tab bar. */
export function SelectionBar({ count, onCancel, onContinue }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="selection-bar" style={styles.bar}>
      <View style={styles.status}>
        <IconButton label={t('common.cancel')} icon={X} onPress={onCancel} />
        <Text
          aria-live="polite"
          variant={count ? 'rowTitle' : 'detail'}
          style={styles.count}
        >
          {count ? t('trip.selected', { total: count }) : t('trip.prompt')}
        </Text>
      </View>
      <Button
        label={t('trip.continue')}
        disabled={count === 0}
        onPress={onContinue}
        style={styles.continue}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  // With large text, the button drops to a line of its own.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.s,
    padding: space.s,
    paddingRight: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  status: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  count: { flex: 1 },
  continue: { maxWidth: '100%' },
}));
