import { View } from 'react-native';
import { size } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';

interface Props {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      {value > 0 && (
        <View style={[styles.fill, { width: `${(value / total) * 100}%` }]} />
      )}
    </View>
  );
}

const bar = { height: size.bar, borderRadius: size.bar / 2 };

const useStyles = themedStyles(palette => ({
  track: { ...bar, backgroundColor: palette.divider },
  fill: { ...bar, minWidth: size.bar, backgroundColor: palette.primary },
}));
