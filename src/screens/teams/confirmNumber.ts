import { teamNumbered } from '../../contest/teamEdits';
import { currentContest } from '../../stores/contests';
import { confirm } from '../../stores/prompts';

/** Numbers are unique, so taking another team's hands it this one's. Asks first. */
export async function confirmNumber(wanted: number, held: number): Promise<boolean> {
  const holder = teamNumbered(currentContest(), wanted);
  if (!holder || wanted === held) return true;
  return confirm({
    title: `Number ${wanted} is taken`,
    message: `${holder.name} has it, and would become ${held}. Cards stay with their teams.`,
    confirmLabel: 'Swap numbers',
  });
}
