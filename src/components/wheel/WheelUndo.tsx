import { UndoButton } from '../UndoButton';
import { useHalfMade } from './halfMade';

/** The Undo of a screen with a wheel. */
export function WheelUndo({ canUndo, onUndo }: { readonly canUndo: boolean; readonly onUndo: () => void }) {
  const dropHalf = useHalfMade();
  return <UndoButton disabled={!canUndo && !dropHalf} onPress={dropHalf ?? onUndo} />;
}
