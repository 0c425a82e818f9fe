import { List } from '../../components/List';
import { Row, type RowProps } from '../../components/Row';
import { type DeskTray, isReady } from '../../contest/desk/desk';
import { trayName } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { countOf, listOf } from '../../text/wording';

function lookOf(tray: DeskTray): Omit<RowProps, 'title'> {
  const { loaded, awaited } = tray;
  if (isReady(tray))
    return { icon: 'check-circle', color: 'success', detail: `Ready, with ${countOf(loaded.length, 'box', 'boxes')}` };
  if (awaited.length === 0) return { icon: 'block', detail: 'No box is coming' };
  const numbers = listOf(awaited.map(({ number }) => number).sort((a, b) => a - b));
  const detail = `${loaded.length} of ${loaded.length + awaited.length} in. Waiting for ${numbers}`;
  return { icon: 'hourglass-empty', detail };
}

export function TrayList({ contest, trays }: { readonly contest: Contest; readonly trays: readonly DeskTray[] }) {
  return (
    <List
      tabIndex={0}
      data={trays}
      keyExtractor={({ tray }) => trayName(contest, tray)}
      renderItem={({ item }) => <Row testID="desk-tray" title={trayName(contest, item.tray)} {...lookOf(item)} />}
    />
  );
}
