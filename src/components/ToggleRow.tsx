import { View } from 'react-native';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { TouchPace } from './TouchPace';

interface ToggleRowProps extends Omit<RowProps, 'onPress' | 'trailing' | 'role'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  /** A switch for a setting, a checkbox for picking from a list. */
  readonly kind?: 'switch' | 'checkbox';
}

// Drawn here, because the whole row is the control and a real switch would nest a second one inside it.
function SwitchMark({ on }: { readonly on: boolean }) {
  const track = on ? 'items-end border-action bg-action' : 'items-start border-outline bg-raised';
  return (
    <View className={`h-8 w-[52px] justify-center rounded-full border-2 px-1 ${track}`}>
      <View className={`h-5 w-5 rounded-full ${on ? 'bg-onAction' : 'bg-outline'}`} />
    </View>
  );
}

export function ToggleRow({ value, onChange, kind = 'switch', ...row }: ToggleRowProps) {
  const mark =
    kind === 'switch' ? <SwitchMark on={value} /> : <Icon name={value ? 'check-box' : 'check-box-outline-blank'} />;
  return (
    <TouchPace value={`repeat ${row.title}`}>
      <Row role={kind} aria-checked={value} trailing={mark} onPress={() => onChange(!value)} {...row} />
    </TouchPace>
  );
}
