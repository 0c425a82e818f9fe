import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

// The last row can be scrolled clear of the snackbar.
const PADDED = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 80 };

const Gap = () => <View className="h-2" />;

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
      {...props}
    />
  );
}
