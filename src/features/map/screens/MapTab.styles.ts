import { StyleSheet } from 'react-native';
import { space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

// Touches between the controls belong to the map.
const open = { pointerEvents: 'box-none' } as const;

export const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.mapSea, overflow: 'hidden' },
  statusBarShade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: palette.mapSea,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  overlays: { ...open, flex: 1 },
  header: { ...open, gap: space.xs, paddingTop: space.row },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  progress: { ...open, marginHorizontal: space.m },
  wideProgress: { width: '42%', minWidth: 288, marginRight: 0 },
  open,
  rest: { flex: 1 },
  gap: { ...open, flex: 1 },
  zoom: { position: 'absolute', right: space.m, bottom: space.s },
  legend: {
    alignItems: 'flex-start',
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
    pointerEvents: 'none',
  },
}));
