import type { PropsWithChildren } from 'react';

import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'color' | 'disabled'> {
  readonly onPress: () => void;
}

interface MenuSheetProps extends PropsWithChildren {
  readonly title: string;
  /** A false item is left out. */
  readonly items: readonly (MenuItem | false)[];
  readonly onClose: () => void;
}

/** Runs one action, and closes. `children` follow the items. */
export function MenuSheet({ title, items, onClose, children }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            flat
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      {children}
    </Sheet>
  );
}
