import { addToGroup, itemAt } from '../../base/lists';
import type { PlannedTray } from '../types';

/**
 * Orders each of the `fresh` trays in turn, so that teams that were served late are served early, and none has one
 * place twice where another will do. The first and the last box of a tray are not tasted alike.
 */
export function inServingOrder(fresh: readonly PlannedTray[], settled: readonly PlannedTray[]): PlannedTray[] {
  const placesHad = new Map<string, number[]>();
  const lateness = new Map<string, number>();
  const timesAt = (teamId: string, place: number) => placesHad.get(teamId)?.filter((had) => had === place).length ?? 0;

  function note({ teamIds }: PlannedTray): void {
    teamIds.forEach((teamId, place) => {
      addToGroup(placesHad, teamId, place);
      lateness.set(teamId, (lateness.get(teamId) ?? 0) + place - (teamIds.length - 1) / 2);
    });
  }

  function ordered(tray: PlannedTray): PlannedTray {
    const teamIds = [...tray.teamIds].sort((a, b) => (lateness.get(b) ?? 0) - (lateness.get(a) ?? 0));
    for (const place of teamIds.keys()) {
      const teamId = itemAt(teamIds, place);
      const gain = (other: string, at: number) =>
        timesAt(teamId, place) + timesAt(other, at) - timesAt(teamId, at) - timesAt(other, place);
      const [nearest] = [...teamIds.entries()]
        .filter(([at, other]) => gain(other, at) > 0)
        .sort(([a], [b]) => Math.abs(a - place) - Math.abs(b - place));
      if (nearest) [teamIds[place], teamIds[nearest[0]]] = [nearest[1], teamId];
    }
    return { ...tray, teamIds };
  }

  settled.forEach(note);
  return fresh.map((tray) => {
    const served = ordered(tray);
    note(served);
    return served;
  });
}
