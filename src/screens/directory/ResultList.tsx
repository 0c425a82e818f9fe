import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { List } from '../../components/List';

/** A list of search results, which returns to its best match whenever the query changes. */
export function ResultList<Item>({ query, ...list }: FlashListProps<Item> & { readonly query: string }) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return <List ref={ref} {...list} />;
}
