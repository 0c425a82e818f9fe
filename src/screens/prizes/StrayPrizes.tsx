import { useState } from 'react';

import { sumOf } from '../../base/lists';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { amountsFor, rankingKey, rankingsIn, strayPrizes } from '../../contest/prizes/prizes';
import { divisionNameIn, prizeTitle, whyStray } from '../../contest/prizes/wording';
import type { Contest, RankingRef } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { moveStrayPrizes, savePrizes } from '../../stores/prizes/prizes';
import { useMoney } from './useMoney';

/** Money for a ranking that the setup does not make, with the ways to settle it. */
export function StrayPrizes({ contest, isOpen }: { readonly contest: Contest; readonly isOpen: boolean }) {
  const attempt = useAttempt();
  const money = useMoney();
  const [chosen, setChosen] = useState<RankingRef | null>(null);
  const strays = strayPrizes(contest);
  if (strays.length === 0) return null;
  return (
    <Section title="Paying nobody">
      {strays.map((list) => (
        <Row
          key={rankingKey(list)}
          icon="warning"
          color="warning"
          title={prizeTitle(contest, list)}
          detail={whyStray(contest, list)}
          trailing={<Text variant="title">{money(sumOf(list.cents))}</Text>}
          onPress={isOpen ? () => setChosen(list) : undefined}
        />
      ))}
      {chosen && (
        <MenuSheet
          title={`${prizeTitle(contest, chosen)}: ${amountsFor(contest, chosen).map(money).join(' · ')}`}
          onClose={() => setChosen(null)}
          items={[
            ...rankingsIn(contest, chosen.categoryId).map((heir) => ({
              icon: 'arrow-forward' as const,
              title: `Move to ${divisionNameIn(contest, heir) ?? 'the whole field'}`,
              detail: amountsFor(contest, heir).length > 0 ? 'Added to its prizes, place by place' : undefined,
              onPress: () => attempt(() => moveStrayPrizes(chosen, heir)),
            })),
            {
              icon: 'delete',
              color: 'error',
              title: 'Remove from the purse',
              onPress: () => attempt(() => savePrizes([chosen], [])),
            },
          ]}
        />
      )}
    </Section>
  );
}
