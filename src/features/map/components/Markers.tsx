import { memo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { toneOf, type Marks } from '../../../components/common/map/colors';
import type { Land } from '../../../domain/map/lands';
import type { SceneStore } from '../hooks/useScene';
import { Dot } from './Dot';
import { Name } from './Name';

interface Props {
  scene: SceneStore;
  marks: Marks;
  zoom: DerivedValue<number>;
}

export const Dots = memo(
  ({ scene, marks, outlined, zoom }: Props & { outlined: Land | null }) =>
    useStore(scene, ({ dots }) => dots).map(({ key, land, x }) => (
      <Dot
        key={key}
        land={land}
        x={x}
        tone={toneOf(land, marks)}
        outlined={land === outlined}
        zoom={zoom}
      />
    )),
);

export const Names = memo(({ scene, marks, zoom }: Props) =>
  useStore(scene, ({ labels }) => labels).map(label => (
    <Name
      key={label.land.code}
      label={label}
      tone={toneOf(label.land, marks)}
      zoom={zoom}
    />
  )),
);
