import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { categoryInHand, deskOf } from '../../contest/desk/desk';
import { describeWindow } from '../../contest/desk/turnInWindow';
import { findById, judgedCategories } from '../../contest/lookup';
import type { Category } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { RouteProps } from '../../routes/routes';
import { deviceLocale } from '../../services/locale';
import { askToClose } from '../../stores/desk/desk';
import { CategoryDesk } from './CategoryDesk';
import { DeskClock } from './DeskClock';

const PLAIN_BAR = { title: 'Turn-in desk', help: 'desk' } as const;

const windowOf = ({ turnIn }: Category) => turnIn && describeWindow(turnIn, deviceLocale);

/** Where boxes are handed in. Teams stand at it, so it shows no names. */
export function DeskScreen({ route }: RouteProps<'Desk'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const bar = useScoringBar(contest, { needsJudges: false });
  const { hasTwoPanes } = useWindowClass();
  const [chosen, setChosen] = useState(() => route.params?.categoryId ?? categoryInHand(contest, new Date())?.id);
  const [isPicking, setPicking] = useState(false);
  const categories = judgedCategories(contest);
  const category = findById(categories, chosen ?? '') ?? categories[0];

  if (bar) return <CannotScore bar={bar} screen={PLAIN_BAR} />;
  if (!category) {
    return (
      <Screen {...PLAIN_BAR}>
        <EmptyState icon="inbox" title="No boxes to turn in" message="Every category of this contest takes votes." />
      </Screen>
    );
  }
  const close = async () => (await askToClose(category.id)) && navigation.isFocused() && navigation.goBack();
  return (
    <Screen
      title={`${category.name} turn-in`}
      subtitle={windowOf(category)}
      help="desk"
      scroll={false}
      wide={hasTwoPanes}
      actions={
        categories.length > 1 && (
          <IconButton icon="swap-horiz" label="Change category" onPress={() => setPicking(true)} />
        )
      }
      footer={
        <ButtonRow>
          <DeskClock turnIn={category.turnIn} />
          <Button tone="tonal" label="Close the desk" onPress={() => attempt(close)} />
        </ButtonRow>
      }
    >
      <CategoryDesk key={category.id} contest={contest} categoryId={category.id} desk={deskOf(contest, category.id)} />
      {isPicking && (
        <PickerSheet
          title="Category"
          options={categories.map((each) => ({ value: each.id, label: each.name, detail: windowOf(each) }))}
          value={category.id}
          onPick={setChosen}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
