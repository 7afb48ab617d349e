import { radius, space } from '../../../theme/measures';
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
  map: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.card,
    backgroundColor: palette.mapSea,
  },
  continents: { paddingVertical: space.s },
}));
