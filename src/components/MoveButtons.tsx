import { IconButton } from './IconButton';
import { TouchPace } from './TouchPace';

interface MoveButtonsProps {
  readonly name: string;
  readonly index: number;
  readonly count: number;
  readonly onMove: (by: -1 | 1) => void;
}

/** Reorders a short list without a drag, which a screen reader or a greasy thumb cannot make. */
export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps) {
  return (
    <TouchPace value={`repeat ${name}`}>
      <IconButton icon="arrow-upward" label={`Move ${name} up`} disabled={index === 0} onPress={() => onMove(-1)} />
      <IconButton
        icon="arrow-downward"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </TouchPace>
  );
}
