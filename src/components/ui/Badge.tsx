import { Text } from 'react-native';
import type { CountryStatus } from '../../domain/status';
import { radius, space, typeScale } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';

// Not gluestack's, which took a tenth of the time to open the list of countries.
export function Badge({ label, tone }: { label: string; tone: CountryStatus }) {
  return <Text style={useStyles()[tone]}>{label}</Text>;
}

const badge = (backgroundColor: string, color: string) =>
  ({
    ...typeScale.badge,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor,
    color,
  }) as const;

const useStyles = themedStyles(palette => ({
  visited: badge(palette.primaryTint, palette.primary),
  wish: badge(palette.wishTint, palette.wishText),
  unexplored: badge(palette.raised, palette.textSecondary),
}));
