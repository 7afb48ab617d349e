import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  chosen: T | null;
  labelOf: (option: T) => string;
  onChoose: (option: T) => void;
  wrap?: boolean;
}

/** A row of chips of which at most one is chosen. */
export function ChoiceChips<T extends string>(props: Props<T>) {
  return (
    <ChipRow label={props.label} wrap={props.wrap}>
      {props.options.map(option => (
        <Chip
          key={option}
          label={props.labelOf(option)}
          selected={option === props.chosen}
          onPress={() => props.onChoose(option)}
        />
      ))}
    </ChipRow>
  );
}
