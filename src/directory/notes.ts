import { matchKey } from '../text/fold';

/** The first note whole, then each line of the others that is not there yet. Joining a note again adds nothing. */
export function joinNotes(notes: readonly string[]): string {
  const seen = new Set(['']);
  const parts: string[] = [];
  for (const note of notes) {
    const fresh = note.split('\n').filter((line) => !seen.has(matchKey(line)));
    for (const line of fresh) seen.add(matchKey(line));
    if (fresh.length > 0) parts.push(parts.length === 0 ? note : fresh.join('\n'));
  }
  return parts.join('\n');
}
