import { Segmented } from '../../components/Segmented';
import type { Division } from '../../contest/types';

interface DivisionChoiceProps {
  readonly label: string;
  readonly divisions: readonly Division[];
  readonly value: string;
  readonly onChange: (divisionId: string) => void;
}

export function DivisionChoice({ divisions, ...choice }: DivisionChoiceProps) {
  return <Segmented {...choice} options={divisions.map(({ id, name }) => ({ value: id, label: name }))} />;
}
