import { FieldSheet } from '../../components/FieldSheet';
import { addDivision, divisionNameField, hasDivisions, renameDivision } from '../../contest/teams/divisions';
import type { Contest, Division } from '../../contest/types';
import { editNotingPrizes } from '../../stores/rules/setupEdit';

interface DivisionNameSheetProps {
  readonly contest: Contest;
  /** Absent for a new one. */
  readonly division?: Division;
  readonly onClose: () => void;
}

export function DivisionNameSheet({ contest, division, onClose }: DivisionNameSheetProps) {
  const save = (name: string) =>
    editNotingPrizes((current, context) =>
      division ? renameDivision(current, division.id, name) : addDivision(current, name, context),
    );

  return (
    <FieldSheet
      title={division ? 'Rename division' : 'New division'}
      label="Division name"
      hint={hasDivisions(contest) ? undefined : 'Every team starts in the first division.'}
      initial={division?.name}
      autoFocus
      autoCapitalize="words"
      schema={divisionNameField(contest, division?.id)}
      confirmLabel="Save"
      onConfirm={save}
      onClose={onClose}
    />
  );
}
