import { FieldSheet } from '../../components/FieldSheet';
import { reasonField, withReason } from '../../contest/cards/rulings';
import type { Ruling } from '../../contest/types';

interface ReasonSheetProps {
  readonly title: string;
  readonly message?: string;
  readonly ruling: Ruling;
  readonly confirmLabel: string;
  readonly onConfirm: (ruling: Ruling) => void;
  readonly onClose: () => void;
}

export function ReasonSheet({ ruling, onConfirm, ...sheet }: ReasonSheetProps) {
  return (
    <FieldSheet
      {...sheet}
      label="Reason"
      hint="Optional. The team’s report prints it."
      initial={ruling.reason}
      schema={reasonField}
      onConfirm={(reason) => onConfirm(withReason(ruling, reason))}
    />
  );
}
