import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { groupedBy, sumOf } from '../../base/lists';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { leadName, leads } from '../../contest/crew/crew';
import { amountsFor, hasPrizes, payableRankings, purseOf, rankingKey } from '../../contest/prizes/prizes';
import { categoryNameIn, divisionNameIn, prizeTitle } from '../../contest/prizes/wording';
import { isComplete } from '../../contest/progress';
import { hasDivisions } from '../../contest/teams/divisions';
import type { Contest, RankingRef } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { ALL_DIVISIONS } from '../../scoring/placingWording';
import { deviceCurrency } from '../../services/locale';
import { changeCurrency, moneyStyleOf } from '../../stores/prizes/prizes';
import { CURRENCIES, currencyName } from '../../text/currencies';
import { FinalNote } from '../hub/FinalNote';
import { StrayPrizes } from './StrayPrizes';
import { useMoney } from './useMoney';

const currencyOptions = (chosen: string) =>
  [...new Set([chosen, deviceCurrency, ...CURRENCIES.map(({ code }) => code)])].map((code) => ({
    value: code,
    label: currencyName(code),
    detail: code,
  }));

function byDivision(contest: Contest): [title: string, rankings: RankingRef[]][] {
  const groups = groupedBy(payableRankings(contest), (ranking) => ranking.divisionId);
  const whole = hasDivisions(contest) ? ALL_DIVISIONS : 'By place';
  return [...groups].map(([divisionId, rankings]) => [
    divisionNameIn(contest, { categoryId: null, divisionId }) ?? whole,
    rankings,
  ]);
}

export function PrizesScreen() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const money = useMoney();
  const [picking, setPicking] = useState(false);
  const { currency } = moneyStyleOf(contest);
  const isOpen = !contest.finalized && leads(contest);

  function rowOf(ranking: RankingRef) {
    const cents = amountsFor(contest, ranking);
    const detail = cents.map(money).join('\u00a0· ') || 'No prizes';
    return (
      <Row
        key={rankingKey(ranking)}
        title={categoryNameIn(contest, ranking)}
        detail={detail}
        aria-label={`${prizeTitle(contest, ranking)}: ${detail}`}
        trailing={cents.length > 0 ? <Text variant="title">{money(sumOf(cents))}</Text> : undefined}
        onPress={isOpen ? () => navigation.navigate('PrizeList', ranking) : undefined}
      />
    );
  }

  return (
    <Screen
      title="Prizes"
      subtitle={contest.name}
      help="prizes"
      footer={
        hasPrizes(contest) &&
        isComplete(contest) && <Button label="Payout sheet" onPress={() => navigation.navigate('Payouts')} />
      }
    >
      {contest.finalized && <FinalNote />}
      {!contest.finalized && !isOpen && (
        <Note tone="warning">{`${leadName(contest)} leads this contest, and only it can change the prizes.`}</Note>
      )}
      <Panel className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible testID="purse" className="shrink">
          <Text variant="label" color="muted">
            Purse
          </Text>
          <Text variant="display">{money(purseOf(contest))}</Text>
        </View>
        {isOpen && (
          <Chip
            label={currency}
            aria-label={`Currency: ${currency}`}
            icon="arrow-drop-down"
            onPress={() => setPicking(true)}
          />
        )}
      </Panel>
      <StrayPrizes contest={contest} isOpen={isOpen} />
      {contest.categories.length === 0 && <Note>Add the categories first, on the Categories tab.</Note>}
      {byDivision(contest).map(([title, rankings], index) => (
        <Section key={index} title={title}>
          {rankings.map(rowOf)}
        </Section>
      ))}
      {picking && (
        <PickerSheet
          title="Currency"
          options={currencyOptions(currency)}
          value={currency}
          onPick={(picked) => attempt(() => changeCurrency(picked))}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
