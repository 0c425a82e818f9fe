import type { Finding } from '../../contest/checks/finding';
import { feel } from '../device/settings';
import { confirm, confirmDiscard } from '../prompts';
import { hasUnsaved, keyingState } from './state';

export const DISCARD_TITLE = 'Discard unsaved score?';

/** Moves on at once where nothing would be lost, and otherwise only after a yes. */
export async function leaveBatch(moveOn: () => unknown): Promise<void> {
  if (!hasUnsaved(keyingState()) || (await confirmDiscard(DISCARD_TITLE))) await moveOn();
}

export function wantsExisting(message: string, cards: 'card' | 'cards'): Promise<boolean> {
  feel('warning');
  return confirm({ title: 'Duplicate card', message, confirmLabel: `Open existing ${cards}` });
}

export function agreesTo({ title = '', message }: Finding): Promise<boolean> {
  feel('warning');
  return confirm({ title, message, confirmLabel: 'Use it anyway' });
}
