import { IconButton } from './IconButton';
import { TouchPace } from './TouchPace';

/** Steps back through what was keyed, as fast as it is tapped. */
export function UndoButton(props: { readonly disabled: boolean; readonly onPress: () => void }) {
  return (
    <TouchPace value="repeat Undo">
      <IconButton icon="undo" label="Undo" {...props} />
    </TouchPace>
  );
}
