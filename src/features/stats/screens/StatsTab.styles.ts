import { radius, size, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

export const useStyles = themedStyles(palette => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sheet,
    rowGap: space.m,
  },
  counts: { flexGrow: 1, maxWidth: '100%' },
  target: { minHeight: size.target },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  map: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.card,
    backgroundColor: palette.mapSea,
  },
  continents: { paddingVertical: space.s },
  continent: { justifyContent: 'center', gap: 6, paddingVertical: space.xs },
}));
