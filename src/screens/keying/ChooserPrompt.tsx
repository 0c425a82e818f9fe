import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { describeOwnWork } from '../../contest/crew/assignments';
import { leads } from '../../contest/crew/crew';
import { unfinishedCategory } from '../../contest/keying/saving';
import { categoryOf, teamOf } from '../../contest/lookup';
import { isComplete } from '../../contest/progress';
import type { KeyingState } from '../../stores/keying/state';
import { WayOn } from '../verify/WayOn';
import { Question } from './Question';
import { ShortTable } from './ShortTable';
import { TableChips } from './TableChips';
import { TrayPrompt } from './TrayPrompt';

/** Asks for the next choice. */
export function ChooserPrompt({ keying }: { readonly keying: KeyingState }) {
  const navigation = useNavigation();
  const { contest, categoryId, step, note } = keying;

  if (step.kind === 'chooseBoxTable') {
    const { teamId } = step;
    return (
      <View className="max-h-64 shrink gap-1 pt-2">
        <View className="flex-row items-center justify-between">
          <Text variant="title" role="status" className="flex-1 px-1">
            Box {teamOf(contest, teamId).turnInNumber}: which table?
          </Text>
          <Button tone="plain" label="No cards" onPress={() => navigation.navigate('Box', { categoryId, teamId })} />
        </View>
        <TableChips key={teamId} contest={contest} categoryId={categoryId} />
      </View>
    );
  }

  const isDone = unfinishedCategory(contest) === undefined;
  if (step.kind === 'fillTray' && (!isDone || step.was || step.tray.teamIds.length > 0)) {
    return <TrayPrompt keying={keying} step={step} />;
  }

  const { name } = categoryOf(contest, categoryId);
  const question = step.kind === 'chooseBox' ? `${name}: which box is next?` : `${name}: which table's slips are next?`;
  const lacksVotes = isDone && !isComplete(contest) && leads(contest);
  return (
    <View className="gap-2 pt-2">
      {isDone && (
        <ButtonRow>
          <Button
            className="grow"
            tone={lacksVotes ? 'tonal' : 'primary'}
            label="Verify cards"
            onPress={() => navigation.navigate('Verify')}
          />
          <WayOn contest={contest} className="grow" tone={lacksVotes ? 'primary' : 'tonal'} />
        </ButtonRow>
      )}
      {!isDone && <ShortTable contest={contest} categoryId={categoryId} />}
      <Question title={isDone ? 'Every card is entered' : question} detail={note ?? describeOwnWork(contest)} />
    </View>
  );
}
