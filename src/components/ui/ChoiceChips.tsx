import { useRef } from 'react';
import type { View } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  chosen: T | null;
  labelOf: (option: T) => string;
  onChoose: (option: T) => void;
  wrap?: boolean;
  /** For chips that lie over the map. */
  floating?: boolean;
}

/** A row of chips of which at most one is chosen. */
export function ChoiceChips<T extends string>(props: Props<T>) {
  const chosenChip = useRef<View>(null);
  return (
    <ChipRow
      label={props.label}
      wrap={props.wrap}
      floating={props.floating}
      inView={{ chip: chosenChip, key: props.chosen }}
    >
      {props.options.map(option => (
        <Chip
          key={option}
          ref={option === props.chosen ? chosenChip : undefined}
          floating={props.floating}
          label={props.labelOf(option)}
          selected={option === props.chosen}
          onPress={() => props.onChoose(option)}
        />
      ))}
    </ChipRow>
  );
}
