import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Marks } from '../../../components/common/map/colors';
import type { Land } from '../../../domain/map/lands';
import { zoomOf } from '../../../domain/map/levels';
import type { SceneStore } from '../hooks/useScene';
import { layerStyles, placement } from '../utils/layerStyles';
import { MapTile } from './MapTile';
import { Outline } from './Outline';

interface Props {
  scene: SceneStore;
  marks: Marks;
  outlined: Land | null;
}

/** Lays each level's tiles in map units, the finer over the coarser. The camera is not involved, so a new tile cannot make the map jump. */
export const TileLevels = memo(({ scene, marks, outlined }: Props) => {
  const tiles = useStore(scene, state => state.tiles);
  const levels = [...new Set(tiles.map(tile => tile.level))].sort(
    (a, b) => a - b,
  );
  return levels.map(level => {
    const own = tiles.filter(tile => tile.level === level);
    return (
      <View
        key={level}
        style={[
          layerStyles.origin,
          layerStyles.moving,
          placement(0, 0, 1 / zoomOf(level)),
        ]}
      >
        {own.map(tile => (
          <MapTile key={tile.key} tile={tile} marks={marks} />
        ))}
        {outlined &&
          level === levels[levels.length - 1] &&
          own.map(tile => (
            <Outline key={tile.key} land={outlined} tile={tile} />
          ))}
      </View>
    );
  });
});
