import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormToggle } from '../../components/FormToggle';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { type Copying, copyTargets, fellowCategories, setPrizes } from '../../contest/prizes/prizeEdits';
import { amountField, prizeFormOf, prizeFormSchema } from '../../contest/prizes/prizeForm';
import { amountsFor, MOST_PAID_PLACES, purseOf, rankingKey, rankingsIn } from '../../contest/prizes/prizes';
import { divisionNameIn, prizeTitle } from '../../contest/prizes/wording';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { moneyStyleOf, savePrizes } from '../../stores/prizes/prizes';
import { formatMoney } from '../../text/money';
import { listOf } from '../../text/wording';
import { AmountRow } from './AmountRow';

const MOST_NAMED = 4;

const named = (names: readonly string[], others: string) => (names.length > MOST_NAMED ? others : listOf(names));

/** One ranking's amounts by place. The list grows as it is typed. */
export function PrizeListScreen({ route: { params: ranking } }: RouteProps<'PrizeList'>) {
  const attempt = useAttempt();
  const contest = useContestOnArrival();
  const style = moneyStyleOf(contest);
  const start = prizeFormOf(amountsFor(contest, ranking), style);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(prizeFormSchema(style)),
    defaultValues: start,
    mode: 'onTouched',
  });
  // The form's own `setFocus` waits for a timer, by when a quick typist's digits have gone into the place above.
  const [inputs] = useState(() => new Map<number, TextInput | null>());
  const { fields, append } = useFieldArray({ control, name: 'places' });
  const [places, toCategories, toDivisions] = useWatch({ control, name: ['places', 'toCategories', 'toDivisions'] });

  const field = amountField(style);
  const readings = places.map(({ amount }) => field.safeParse(amount).data);
  const cents = readings.map((reading) => reading ?? 0);
  const targets = copyTargets(contest, ranking, { toCategories, toDivisions });
  const isChanged =
    toCategories || toDivisions || places.some(({ amount }, index) => amount !== (start.places[index]?.amount ?? ''));
  const leave = useGuardedExit(isChanged);

  const save = handleSubmit((values) => {
    const amounts = values.places.map(({ amount }) => amount);
    if (!isChanged || attempt(() => savePrizes(copyTargets(contest, ranking, values), amounts))) leave();
  });
  const growFrom = (index: number) => {
    const isLast = index === getValues('places').length - 1;
    if (isLast && index + 1 < MOST_PAID_PLACES) append({ amount: '' }, { shouldFocus: false });
  };
  const isOther = (each: typeof ranking) => rankingKey(each) !== rankingKey(ranking);
  const warningFor = (copying: Partial<Copying>) =>
    copyTargets(contest, ranking, { toCategories, toDivisions, ...copying }).some(
      (each) => isOther(each) && amountsFor(contest, each).length > 0,
    )
      ? 'In place of the prizes that are there'
      : undefined;
  const categories = fellowCategories(contest, ranking).map(({ name }) => name);
  const divisions = rankingsIn(contest, ranking.categoryId)
    .filter(isOther)
    .map((each) => divisionNameIn(contest, each) ?? '');

  return (
    <Screen
      title={prizeTitle(contest, ranking)}
      subtitle={`Purse ${formatMoney(purseOf(setPrizes(contest, targets, cents)), style)}`}
      help="prizes"
      footer={<Button label="Save" onPress={() => void save()} />}
    >
      <Note>{`Amounts in ${style.currency}. The next place appears as you type.`}</Note>
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <AmountRow
            key={id}
            control={control}
            index={index}
            isOutOfOrder={(cents[index] ?? 0) > (readings[index - 1] ?? Infinity)}
            onField={(input) => inputs.set(index, input)}
            onType={() => growFrom(index)}
            onNext={() => inputs.get(index + 1)?.focus()}
          />
        ))}
      </View>
      <View className="gap-2">
        {categories.length > 0 && (
          <FormToggle
            control={control}
            name="toCategories"
            title={`Copy to ${named(categories, 'the other categories that count')}`}
            detail={warningFor({ toCategories: true })}
          />
        )}
        {divisions.length > 0 && (
          <FormToggle
            control={control}
            name="toDivisions"
            title={`Copy to ${named(divisions, 'the other divisions')}`}
            detail={warningFor({ toDivisions: true })}
          />
        )}
      </View>
    </Screen>
  );
}
