import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COUNTRIES } from '../../domain/catalogue';
import { dottedAt } from '../../domain/map/dots';
import { drawTile, type Drawing } from '../../domain/map/drawing';
import type { Land } from '../../domain/map/lands';
import { WORLD_HEIGHT, WORLD_WIDTH } from '../../domain/map/projection';
import type { Statuses } from '../../domain/status';
import { usePalette } from '../../theme/ThemeProvider';
import { FILL } from './map/colors';
import { TilePaths } from './map/TilePaths';

/** In map units, which are about points here. */
const DOT_RADIUS = 3;

let halves: Drawing[] | undefined;

/** A still world map, as wide as its parent, on which only visited countries are filled. */
export const VisitedMap = memo(({ statuses }: { statuses: Statuses }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const visited = new Map([...statuses].filter(([, is]) => is === 'visited'));
  const isVisited = (land: Land) => visited.has(land.code);
  const dotted = dottedAt(1, isVisited).filter(isVisited);

  halves ??= [0, 1].map(column => drawTile(0, column, 0));
  const steps = halves[0].stepsToAPoint;
  const r = DOT_RADIUS * steps;
  const circle = ({ anchor: { x, y } }: Land) =>
    `M${x * steps - r} ${y * steps}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0z`;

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
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WORLD_WIDTH * steps} ${WORLD_HEIGHT * steps}`}
      >
        {halves.map((half, column) => (
          <TilePaths key={column} drawing={half} marks={visited} />
        ))}
        {dotted.length > 0 && (
          <Path
            testID={`dots ${dotted.map(({ code }) => code).join(' ')}`}
            d={dotted.map(circle).join('')}
            fill={palette[FILL.visited]}
            stroke={palette.card}
            strokeWidth={0.7 * steps}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WORLD_WIDTH / WORLD_HEIGHT },
});
