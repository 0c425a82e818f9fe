import { useWheelKeys } from './useWheelKeys';

interface NumberKeysProps {
  readonly typed: string;
  readonly onType: (typed: string) => void;
  readonly onEnter: () => void;
}

/** While rendered, lets a keyboard spell a box's or a table's number, so that a laptop needs no mouse. */
export function NumberKeys({ typed, onType, onEnter }: NumberKeysProps) {
  useWheelKeys({
    digit: (digit) => onType(typed + digit),
    backspace: () => onType(typed.slice(0, -1)),
    enter: onEnter,
  });
  return null;
}
