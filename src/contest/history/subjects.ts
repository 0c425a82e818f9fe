import type { Fact } from './types';

/** What a fact is about. A later change on the same subject replaces it. */
export function subjectOf(fact: Fact): string {
  if (fact.kind === 'withdrawal') return fact.subject;
  if (fact.kind === 'card') return `card ${fact.cardId}`;
  if (fact.kind === 'verification' || fact.kind === 'doubt') return `${fact.kind} ${fact.checked}`;
  if (fact.kind === 'count' || fact.kind === 'arrival')
    return `${fact.kind} ${JSON.stringify([fact.categoryId, fact.teamId])}`;
  return JSON.stringify([fact.categoryId, fact.teamId, fact.kind === 'tick' ? fact.key : fact.ruling.kind]);
}

function detailsOf(fact: Fact): unknown[] {
  if (fact.kind === 'ruling') {
    const { ruling } = fact;
    const reason = ruling.reason ? [null, ruling.reason] : [];
    return ruling.kind === 'penalty' ? [ruling.partial, ...ruling.criteria, ...reason] : reason;
  }
  if (fact.kind === 'count') return [fact.count];
  if (fact.kind === 'arrival') return [fact.arrivedAt];
  if (fact.kind !== 'card') return fact.kind === 'verification' ? [fact.outcome] : [];
  const { judgeId, values, enteredAt, saved, averaged, surplus, guest } = fact;
  const keys = Object.keys(values ?? {}).sort();
  return [judgeId, enteredAt, saved, averaged, surplus, guest, !values, ...keys, ...keys.map((key) => values?.[key])];
}

/** Equal for facts that say the same, on any device. Inherited ids hang on it, so it must not change. */
export const partsOf = (fact: Fact): unknown[] => [
  fact.kind,
  subjectOf(fact),
  fact.categoryId,
  fact.teamId,
  ...detailsOf(fact),
];

export function saySame(a: Fact, b: Fact): boolean {
  const [ours, theirs] = [partsOf(a), partsOf(b)];
  return ours.length === theirs.length && ours.every((part, index) => part === theirs[index]);
}

export const withdrawalOf = ({ categoryId, teamId }: Fact, subject: string, silent = false): Fact => ({
  kind: 'withdrawal',
  categoryId,
  teamId,
  subject,
  ...(silent && { silent }),
});
