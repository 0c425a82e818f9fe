import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { waitingIn } from '../../contest/plan/keepPlan';
import { isScored } from '../../contest/plan/planTables';
import { rowsOf, trayName, traysOf } from '../../contest/plan/trays';
import { describeTray } from '../../contest/plan/wording';
import type { Contest, EntryRef } from '../../contest/types';
import { countOf } from '../../text/wording';
import { type BoxGroup, TrayCard } from './TrayCard';

export interface PlanViewProps {
  readonly contest: Contest;
  /** Scrolls with the list, above it. */
  readonly notes: ReactNode;
  /** Absent where the plan cannot be changed. */
  readonly onPick?: (box: EntryRef) => void;
}

function groupsOf(contest: Contest, categoryId: string): BoxGroup[] {
  const trays = traysOf(contest, categoryId).map((tray) => ({
    title: trayName(contest, tray),
    detail: describeTray(contest, tray),
    rows: rowsOf(tray),
    isTray: true,
  }));
  const rows = trays.length > 0 ? waitingIn(contest, categoryId) : [];
  const waiting = { title: 'On no tray', detail: countOf(rows.length, 'box', 'boxes'), rows, isTray: false };
  return rows.length > 0 ? [waiting, ...trays] : trays;
}

function whyNoTrays(contest: Contest, categoryId: string): string {
  if (isScored(contest, categoryId)) return 'Its scoring began without a plan.';
  return waitingIn(contest, categoryId).length > 0 ? 'Choose Plan again in the menu.' : 'No team has entered it.';
}

export function PlanByTable({ contest, categoryId, notes, onPick }: PlanViewProps & { readonly categoryId: string }) {
  return (
    <List
      data={groupsOf(contest, categoryId)}
      tabIndex={onPick ? undefined : 0}
      keyExtractor={({ title }) => title}
      ListHeaderComponent={<>{notes}</>}
      ListEmptyComponent={
        <EmptyState
          icon="table-restaurant"
          title="This category has no trays"
          message={whyNoTrays(contest, categoryId)}
        />
      }
      renderItem={({ item }) => <TrayCard contest={contest} categoryId={categoryId} group={item} onPick={onPick} />}
    />
  );
}
