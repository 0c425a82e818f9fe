import { PickerSheet } from '../../components/PickerSheet';
import { countOf } from '../../text/wording';
import type { Preview } from './usePreview';

/** Picks the division of the teams that neither the list nor the contest puts in one. */
export function DivisionChoice({ preview, onClose }: { readonly preview: Preview; readonly onClose: () => void }) {
  const { plan, choices, choose } = preview;
  const { names, chosen, teamsWithout } = plan.divisions;
  return (
    <PickerSheet
      title={`Division for ${countOf(teamsWithout, 'team')} with none`}
      options={names.map((name) => ({ value: name, label: name }))}
      value={chosen}
      onPick={(division) => choose({ ...choices, division })}
      onClose={onClose}
    />
  );
}
