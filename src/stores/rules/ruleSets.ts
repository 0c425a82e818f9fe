import { KANSAS_CITY, PRESETS } from '../../contest/rules/presets';
import { ruleSetSchema } from '../../contest/rules/rules';
import type { RuleSet } from '../../contest/types';
import { createStored, repository } from '../../services/deviceRepository';
import { useSettings } from '../device/settings';
import { notify } from '../prompts';

const stored = repository.ruleSets<RuleSet>(ruleSetSchema);

function withPresets(unsorted: readonly RuleSet[]) {
  const saved = [...unsorted].sort((a, b) => a.name.localeCompare(b.name));
  const styles = PRESETS.filter(({ preset }) => preset !== 'custom');
  return { saved, all: [...styles, ...saved, ...PRESETS.filter((rules) => !styles.includes(rules))] };
}

const useStoredRuleSets = createStored(() => withPresets(stored.read()));

export const savedRuleSets = (): readonly RuleSet[] => useStoredRuleSets.getState().saved;

const savedExcept = (id: string) => savedRuleSets().filter((rules) => rules.id !== id);

/** The two styles, the saved rule sets by name, and then the starting points. */
export const useRuleSets = (): readonly RuleSet[] => useStoredRuleSets(({ all }) => all);

/** Kansas City stands in for a rule set that has been deleted. */
export const useRuleSet = (id: string): RuleSet => useRuleSets().find((rules) => rules.id === id) ?? KANSAS_CITY;

export const useDefaultRuleSet = (): RuleSet => useRuleSet(useSettings(({ defaultRuleSetId }) => defaultRuleSetId));

/** Adds a rule set, or replaces the one with its id. Contests keep their own copy, so none changes. */
export function saveRuleSet(rules: RuleSet): void {
  stored.put(rules);
  useStoredRuleSets.setState(withPresets([...savedExcept(rules.id), rules]));
}

export function removeRuleSet(id: string): void {
  stored.remove(id);
  useStoredRuleSets.setState(withPresets(savedExcept(id)));
}

/** Tells of each rule set that is added. Returns a way to stop. */
export const watchNewRuleSets = (onAdded: (id: string) => void): (() => void) =>
  useStoredRuleSets.subscribe(({ saved }, before) => {
    const added = saved.find(({ id }) => !before.saved.some((old) => old.id === id));
    if (added) onAdded(added.id);
  });

export function deleteRuleSet(rules: RuleSet): void {
  removeRuleSet(rules.id);
  notify({ message: `${rules.name} deleted`, action: { label: 'Undo', run: () => saveRuleSet(rules) } });
}
