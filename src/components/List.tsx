import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

// The last row can be scrolled clear of the snackbar.
const PADDED = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 80 };

const Gap = () => <View className="h-2" />;

/**
 * A measurement can arrive after its row has gone or moved, as it does when quick typing narrows a search.
 * FlashList throws at one for a row that it no longer has, so it only hears of the row that is there now.
 */
function Cell({ index: _index, onLayout, ...props }: ViewProps & { readonly index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** Without padding or gaps, for flat rows. */
  readonly flush?: boolean;
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** For anything that grows with the contest or the directory: only the rows in sight are drawn. */
export function List<Item>({ flush = false, ...props }: ListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={flush ? undefined : PADDED}
      ItemSeparatorComponent={flush ? undefined : Gap}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}
