import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { PickerSheet } from '../../components/PickerSheet';
import { TouchPace } from '../../components/TouchPace';
import type { VerifyPlan } from '../../contest/cards/verification';
import { categoryOf, judgedCategories } from '../../contest/lookup';
import { categoryProgress } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { changePlan, skipCard } from '../../stores/cards/verify';
import { countOf } from '../../text/wording';

const ALL_CATEGORIES = 'All categories';

const ORDERS = {
  random: { value: 'random', label: 'Random', detail: 'Cards come up in any order.' },
  pile: { value: 'pile', label: 'Pile order', detail: 'As they were keyed, so the next paper is on top.' },
  prizes: {
    value: 'prizes',
    label: 'Prize places first',
    detail: 'The boxes in or near a paid or called place, a box at a time.',
  },
} as const;

function categoryOptions(contest: Contest) {
  const each = judgedCategories(contest).map(({ id, name }) => {
    const { keyed, verified } = categoryProgress(contest, id);
    return { value: id, label: name, detail: `${countOf(keyed - verified, 'card')} to verify` };
  });
  return [{ value: null, label: ALL_CATEGORIES }, ...each];
}

interface PlanChipsProps {
  readonly contest: Contest;
  readonly plan: VerifyPlan;
  readonly canSkip: boolean;
}

export function PlanChips({ contest, plan, canSkip }: PlanChipsProps) {
  const attempt = useAttempt();
  const [picking, setPicking] = useState<keyof VerifyPlan | null>(null);
  const close = () => setPicking(null);
  const order = ORDERS[plan.order].label;
  const category = plan.categoryId ? categoryOf(contest, plan.categoryId).name : ALL_CATEGORIES;
  return (
    <View className="flex-row gap-2">
      <Chip
        label={plan.order === 'prizes' ? 'Prizes first' : order}
        aria-label={`Order: ${order}`}
        icon="arrow-drop-down"
        onPress={() => setPicking('order')}
      />
      <Chip
        label={category}
        aria-label={`Category: ${category}`}
        icon="arrow-drop-down"
        className="flex-1"
        onPress={() => setPicking('categoryId')}
      />
      <TouchPace value="repeat Skip">
        <Chip label="Skip" disabled={!canSkip} onPress={() => attempt(skipCard)} />
      </TouchPace>
      {picking === 'order' && (
        <PickerSheet
          title="Order"
          options={Object.values(ORDERS).filter(({ value }) => value !== 'prizes' || !contest.isHelperCopy)}
          value={plan.order}
          onPick={(picked) => attempt(() => changePlan({ order: picked }))}
          onClose={close}
        />
      )}
      {picking === 'categoryId' && (
        <PickerSheet
          title="Category"
          options={categoryOptions(contest)}
          value={plan.categoryId}
          onPick={(categoryId) => attempt(() => changePlan({ categoryId }))}
          onClose={close}
        />
      )}
    </View>
  );
}
