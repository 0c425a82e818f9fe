import { Icon } from './Icon';
import { List } from './List';
import { Row } from './Row';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';

const LONG_LIST = 24;

interface PickerSheetProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly value?: Value;
  readonly onPick: (value: Value) => void;
  readonly onClose: () => void;
}

/** Picks one option, and closes. */
export function PickerSheet<Value>({ title, options, value, onPick, onClose }: PickerSheetProps<Value>) {
  const rowOf = (option: Option<Value>) => (
    <Row
      key={String(option.value)}
      flat
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      detail={option.detail}
      trailing={option.value === value && <Icon name="check" />}
      onPress={() => {
        onClose();
        onPick(option.value);
      }}
    />
  );
  const isLong = options.length > LONG_LIST;
  return (
    <Sheet title={title} onClose={onClose} tall={isLong}>
      {isLong ? <List flush data={options} renderItem={({ item }) => rowOf(item)} /> : options.map(rowOf)}
    </Sheet>
  );
}
