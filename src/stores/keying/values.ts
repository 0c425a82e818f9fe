import { cardAt } from '../../contest/entries';
import { cursorCard, isBegun, obstacleOn, type Batch, type BatchCard } from '../../contest/keying/batch';
import { batchOf } from '../../contest/keying/place';
import { findingsOn, goOver, keyValue } from '../../contest/keying/values';
import { feel } from '../device/settings';
import { dismissNotice, usePrompts } from '../prompts';
import { agreesTo, wantsExisting } from './questions';
import { keyingState, update } from './state';

const show = (batch: Batch) => update({ step: { kind: 'key', batch } });

export function enterValue(value: number): void {
  const before = keyingState();
  const batch = batchOf(before);
  if (!batch) return;
  const keyed = keyValue(before.contest, batch, value);
  const earlier = keyed.surplusTap ? before.earlier : [...before.earlier, batch];
  // An Undo on offer would also take back the keying that follows it.
  if (usePrompts.getState().notice) dismissNotice();
  update({ step: { kind: 'key', batch: keyed }, earlier });
  const isNews = (key: string, teamId: string) =>
    !before.findings.some((old) => old.key === key && old.teamId === teamId);
  const warns = keyed.surplusTap || keyingState().findings.some(({ key, teamId }) => isNews(key, teamId));
  feel(warns ? 'warning' : keyed.cursor === batch.cursor ? 'step' : 'cardDone');
}

/** Goes to a card as the replacement for the one that is saved in its place. */
export function reviseOn(batch: Batch, card: BatchCard): void {
  show(goOver(batch, { ...card, revising: cardAt(keyingState().contest, card)?.id }));
}

/** Moves the cursor to a card, if the checks allow. */
export async function goToCard(card: BatchCard): Promise<void> {
  const state = keyingState();
  const batch = batchOf(state);
  if (!batch || (card === cursorCard(batch) && !isBegun(card))) return;
  if (isBegun(card)) return show(goOver(batch, card));

  const obstacle = obstacleOn(state.contest, batch, card);
  if (obstacle?.kind === 'duplicate') {
    if (batch.opened || (await wantsExisting(obstacle.refusal.reason, 'card'))) reviseOn(batch, card);
    return;
  }
  if (obstacle) {
    feel('warning');
    throw obstacle.refusal;
  }
  const doubt = findingsOn(state.contest, batch, [card]).find(({ level }) => level === 'ask');
  if (!doubt) show(goOver(batch, card));
  else if (await agreesTo(doubt)) show(goOver(batch, { ...card, agreed: true }));
}
