import { Chip } from '../../components/Chip';
import type { Fix } from '../../contest/setup/readiness';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';

export function FixChip({ fix: { label, outcome, edit } }: { readonly fix: Fix }) {
  const attempt = useAttempt();
  return <Chip label={label} onPress={() => attempt(() => editContestWithUndo(outcome, edit))} />;
}
