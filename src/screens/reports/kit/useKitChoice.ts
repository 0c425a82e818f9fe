import { useMemo, useState } from 'react';

import { itemsOf, type KitPart, partsOf } from '../../../contest/kit/parts';
import { outOfDate, reprintsOf } from '../../../contest/kit/reprints';
import type { Contest } from '../../../contest/types';
import type { LabelStock } from '../../../reports/kit/labelSheets';

interface KitChoice {
  readonly part: KitPart;
  /** Null for every category. */
  readonly categoryId: string | null;
  readonly onlyChanges: boolean;
  readonly stock: LabelStock;
}

/** What is chosen for printing, held to what the contest has. It starts on what is out of date. */
export function useKitChoice(contest: Contest) {
  // As on arrival, so that the changes can be sent again when the printer jams.
  const [printed] = useState(contest.kitParts ?? {});
  const [wish, setWish] = useState<KitChoice>(() => ({
    part: reprintsOf(contest)[0]?.part ?? 'slips',
    categoryId: null,
    onlyChanges: true,
    stock: 'plain',
  }));
  const offer = useMemo(() => {
    const parts = partsOf(contest);
    const part = parts.includes(wish.part) ? wish.part : (parts[0] ?? wish.part);
    const all = itemsOf(contest, part);
    const categories = [...new Set(all.flatMap(({ category }) => category ?? []))];
    const category = categories.find(({ id }) => id === wish.categoryId);
    const inCategory = all.filter((item) => !category || item.category === category);
    const changed = outOfDate(contest, part, printed).filter((item) => !category || item.category === category);
    const onlyChanges = wish.onlyChanges && changed.length > 0;
    const choice: KitChoice = { ...wish, part, categoryId: category?.id ?? null, onlyChanges };
    const hasUnchanged = changed.length > 0 && changed.length < inCategory.length;
    return { choice, parts, categories, hasUnchanged, items: onlyChanges ? changed : inCategory };
  }, [contest, wish, printed]);
  return { ...offer, choose: (change: Partial<KitChoice>) => setWish({ ...wish, ...change }) };
}

export type KitOffer = ReturnType<typeof useKitChoice>;
