import { Note } from '../../components/Note';
import type { Contest } from '../../contest/types';
import { describeUncalled } from '../../scoring/callWording';
import { deviceLocale } from '../../services/locale';
import { useCeremonyChoices } from '../../stores/awards/choices';

/** Prizes can change after the depths are set, so this shows wherever a ceremony starts from. */
export function UncalledPrizes({ contest }: { readonly contest: Contest }) {
  return describeUncalled(contest, useCeremonyChoices(contest.id), deviceLocale).map((warning) => (
    <Note key={warning} tone="warning">
      {warning}
    </Note>
  ));
}
