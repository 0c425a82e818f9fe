import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { categoryOf, teamOf } from '../../contest/lookup';
import { isComplete } from '../../contest/progress';
import { useAttempt } from '../../hooks/useAttempt';
import type { KeyingState } from '../../stores/keying/state';
import { showTray, startTray } from '../../stores/keying/trays';
import { countOf } from '../../text/wording';
import { ShortTable } from './ShortTable';
import { TableChips } from './TableChips';

function Question({ title, detail }: { readonly title: string; readonly detail?: string | null }) {
  return (
    <View role="status" className="min-h-[52px] justify-center px-1">
      <Text variant="title">{title}</Text>
      {detail && <Text color="muted">{detail}</Text>}
    </View>
  );
}

/** Asks for the next choice. */
export function ChooserPrompt({ keying: { contest, categoryId, step, note } }: { readonly keying: KeyingState }) {
  const navigation = useNavigation();
  const attempt = useAttempt();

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
        <TableChips key={teamId} contest={contest} />
      </View>
    );
  }

  if (step.kind === 'fillTray') {
    const { tray, was } = step;
    const numbers = tray.teamIds.map((id) => teamOf(contest, id).turnInNumber).join(', ');
    return (
      <View className="gap-2 pt-2">
        <View className="flex-row items-center">
          <View className="flex-1">
            <Question
              title={`Tap table ${tray.table}'s boxes in tray order`}
              detail={numbers || 'Tap a box again to take it out.'}
            />
          </View>
          {was && (
            <Button
              tone="plain"
              label="Clear"
              disabled={!numbers}
              onPress={() => showTray({ ...tray, teamIds: [] }, was)}
            />
          )}
        </View>
        <Button
          testID="start-tray"
          label={numbers ? `Key slips for ${countOf(tray.teamIds.length, 'box', 'boxes')}` : 'Key slips'}
          disabled={!numbers}
          onPress={() => attempt(() => startTray(step))}
        />
      </View>
    );
  }

  const { name } = categoryOf(contest, categoryId);
  const question = step.kind === 'chooseBox' ? `${name}: which box is next?` : `${name}: which table's slips are next?`;
  const isDone = isComplete(contest);
  return (
    <View className="gap-2 pt-2">
      {isDone && (
        <ButtonRow>
          <Button className="grow" label="Verify cards" onPress={() => navigation.navigate('Verify')} />
          <Button
            className="grow"
            tone="tonal"
            label="See results"
            onPress={() => navigation.navigate('Hub', { screen: 'Results' }, { pop: true })}
          />
        </ButtonRow>
      )}
      {!isDone && <ShortTable contest={contest} categoryId={categoryId} />}
      <Question title={isDone ? 'Every card is entered' : question} detail={note} />
    </View>
  );
}
