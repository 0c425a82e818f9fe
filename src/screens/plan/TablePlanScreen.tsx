import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { findById, judgedCategories } from '../../contest/lookup';
import { isScored } from '../../contest/plan/planTables';
import { planProblems } from '../../contest/plan/problems';
import { hasPlan } from '../../contest/plan/trays';
import type { EntryRef } from '../../contest/types';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { FinalNote } from '../hub/FinalNote';
import { BoxSheet } from './BoxSheet';
import { NoPlan } from './NoPlan';
import { PlanByTable } from './PlanByTable';
import { PlanByTeam } from './PlanByTeam';
import { PlanMenu } from './PlanMenu';

const VIEWS = [
  { value: false, label: 'By table' },
  { value: true, label: 'By team' },
];

export function TablePlanScreen({ route: { params } }: RouteProps<'TablePlan'>) {
  const navigation = useNavigation();
  const contest = useContest();
  const [byTeam, setByTeam] = useState(false);
  const [chosenId, setChosenId] = useState(params?.categoryId ?? '');
  const [box, setBox] = useState<EntryRef>();
  const [menuOpen, setMenuOpen] = useState(false);
  const categories = judgedCategories(contest);
  const category =
    findById(categories, chosenId) ?? categories.find(({ id }) => !isScored(contest, id)) ?? categories[0];
  if (!category || !hasPlan(contest)) return <NoPlan contest={contest} />;

  const locked = contest.finalized;
  const onPick = locked ? undefined : setBox;
  const problems = planProblems(contest);
  const notes = (locked || problems.length > 0) && (
    <View className="gap-2 pb-2">
      {locked && <FinalNote />}
      {problems.map((message) => (
        <Note key={message} tone="warning">{`${message}.`}</Note>
      ))}
    </View>
  );
  return (
    <Screen
      scroll={false}
      title="Table plan"
      help="plan"
      actions={!locked && <IconButton icon="more-vert" label="Plan menu" onPress={() => setMenuOpen(true)} />}
      footer={
        <ButtonRow>
          <Button
            tone="tonal"
            label="Turn-in desk"
            className="grow"
            onPress={() => navigation.navigate('Desk', undefined, { pop: true })}
          />
          <Button
            label="Contest kit"
            className="grow"
            onPress={() => navigation.navigate('ContestKit', undefined, { pop: true })}
          />
        </ButtonRow>
      }
    >
      <View className="gap-2 px-4">
        <Segmented label="View" options={VIEWS} value={byTeam} onChange={setByTeam} />
        {!byTeam && categories.length > 1 && (
          <Segmented
            label="Category"
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={category.id}
            onChange={setChosenId}
          />
        )}
      </View>
      {byTeam ? (
        <PlanByTeam contest={contest} notes={notes} onPick={onPick} />
      ) : (
        <PlanByTable contest={contest} categoryId={category.id} notes={notes} onPick={onPick} />
      )}
      {box && <BoxSheet contest={contest} box={box} onClose={() => setBox(undefined)} />}
      {menuOpen && <PlanMenu contest={contest} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
