import { sameName } from '../fields';
import { LIMITS } from '../limits';

/** "Spring Smoke (copy)", or "(copy 2)" and so on where one of the others has that name. */
export function copyName(name: string, others: readonly { name: string }[]): string {
  const stem = [...name.replace(/ \(copy( \d+)?\)$/, '')];
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? ' (copy)' : ` (copy ${count})`;
    const candidate = stem.slice(0, LIMITS.nameLength - suffix.length).join('') + suffix;
    if (!others.some((other) => sameName(other.name, candidate))) return candidate;
  }
}
