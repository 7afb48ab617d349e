import { StyleSheet } from 'react-native';
import { floatingShadow, size, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

// Touches between the controls belong to the map.
const open = { pointerEvents: 'box-none' } as const;

export const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.mapSea, overflow: 'hidden' },
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.mapSea,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  overlays: { ...open, flex: 1 },
  header: { ...open, gap: space.xs, paddingTop: space.row },
  wideHeader: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  progress: { ...open, marginHorizontal: space.m },
  wideProgress: { width: '42%', minWidth: 288, marginRight: 0 },
  regions: open,
  wideRegions: { flex: 1 },
  body: { ...open, flex: 1 },
  // What is framed may reach beside the zoom buttons, but not under the legend's row.
  gap: { ...StyleSheet.absoluteFill, bottom: 140, pointerEvents: 'none' },
  // In landscape there is room between the legend and the buttons.
  wideGap: { top: space.s, bottom: space.s, left: 128, right: 168 },
  // With large text the button drops below the legend.
  footer: {
    ...open,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    gap: space.s,
    padding: space.m,
  },
  actions: {
    ...open,
    maxWidth: '100%',
    marginLeft: 'auto',
    // The zoom buttons add no height to their row, so they stay beside the legend.
    marginTop: -(2 * size.target + space.row),
    alignItems: 'flex-end',
    gap: space.row,
  },
  surprise: { maxWidth: '100%', boxShadow: floatingShadow },
}));
