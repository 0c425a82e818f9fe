import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePaneWidth } from '../../components/wheel/useTileFit';
import { differingCriteria } from '../../contest/cards/verification';
import { cardAt, describeCard } from '../../contest/entries';
import { rulesOf } from '../../contest/lookup';
import type { CardValues } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useWindowClass } from '../../hooks/useWindowClass';
import { restartCard, settleCard } from '../../stores/cards/verify';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import type { BlindCardProps } from './BlindCard';

const TITLE = 'Mismatch. Which is correct?';

/**
 * Asks about each differing score in turn, since each keying may have had its own slip. It opens away from the wheel
 * and covers the scrim, so that a tap meant for the next card can neither answer nor dismiss it.
 */
export function MismatchDialog({ contest, card, values }: BlindCardProps) {
  const attempt = useAttempt();
  const { scheme } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const { isSideways } = useWindowClass();
  const width = usePaneWidth();
  const [answers, setAnswers] = useState<CardValues>({});
  const rules = rulesOf(contest, card);
  const saved = cardAt(contest, card)?.values ?? {};
  const differing = differingCriteria(saved, values, rules);
  const [asked, ...later] = differing.filter(({ key }) => answers[key] === undefined);
  if (!asked) return null;

  const keyAgain = () => attempt(restartCard);
  const answer = (value: number) => {
    const answered = { ...answers, [asked.key]: value };
    if (later.length > 0) setAnswers(answered);
    else attempt(() => settleCard({ ...values, ...answered }));
  };
  const count = differing.length > 1 ? ` · ${differing.indexOf(asked) + 1} of ${differing.length}` : '';
  return (
    <Overlay label={TITLE} onDismiss={keyAgain}>
      <View
        className={`flex-1 px-4 ${isSideways ? '' : 'items-center'}`}
        style={{ paddingTop: top + 8, paddingBottom: bottom + 8, marginLeft: left }}
      >
        <Panel className="max-h-full max-w-[400px]" style={{ width }}>
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" variant="title">
              {TITLE}
            </Text>
            <Text color="muted">{describeCard(contest, card)}</Text>
            <Text
              variant="headline"
              aria-live="polite"
              style={{ color: criterionColor(scheme, rules.criteria.indexOf(asked)) }}
            >
              {asked.label + count}
            </Text>
            <View className="flex-row gap-2">
              <Answer source="Saved" value={saved[asked.key]} onPress={answer} />
              <Answer source="Just keyed" value={values[asked.key]} onPress={answer} />
            </View>
            <Button tone="plain" label="Key the card again" onPress={keyAgain} />
          </ScrollView>
        </Panel>
      </View>
    </Overlay>
  );
}

interface AnswerProps {
  readonly source: string;
  readonly value: number | undefined;
  readonly onPress: (value: number) => void;
}

function Answer({ source, value, onPress }: AnswerProps) {
  if (value === undefined) return null;
  return (
    <Touchable
      aria-label={`${source} ${value}`}
      onPress={() => onPress(value)}
      className="flex-1 items-center rounded-row border border-outline bg-raised p-2"
    >
      <Text color="muted">{source}</Text>
      <Text variant="display">{value}</Text>
    </Touchable>
  );
}
