import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COUNTRIES } from '../../domain/catalogue';
import { DOTTED } from '../../domain/map/dots';
import { GRID } from '../../domain/map/pathData';
import { WORLD_HEIGHT, WORLD_WIDTH } from '../../domain/map/projection';
import type { Statuses } from '../../domain/status';
import { usePalette } from '../../theme/ThemeProvider';
import { FILL } from './map/colors';
import { WorldPicture } from './map/WorldPicture';

const VIEW_BOX = `0 0 ${WORLD_WIDTH * GRID} ${WORLD_HEIGHT * GRID}`;

/** A still world map, as wide as its parent, on which only visited countries are filled. */
export const VisitedMap = memo(({ statuses }: { statuses: Statuses }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const visited = new Map([...statuses].filter(([, is]) => is === 'visited'));
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.visitedSummary', {
        visited: visited.size,
        total: COUNTRIES.length,
      })}
      testID="visited-map"
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <WorldPicture statuses={visited} zoom={1} testID="visited" />
        {DOTTED.filter(({ code }) => visited.has(code)).map(
          ({ code, anchor }) => (
            <Circle
              key={code}
              cx={anchor.x * GRID}
              cy={anchor.y * GRID}
              r={2 * GRID}
              fill={palette[FILL.visited]}
              stroke={palette.mapBorder}
              strokeWidth={GRID / 2}
            />
          ),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WORLD_WIDTH / WORLD_HEIGHT },
});
