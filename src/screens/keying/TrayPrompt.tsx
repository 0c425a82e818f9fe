import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { type Filling, onlyTable } from '../../contest/keying/place';
import { trayCautions } from '../../contest/keying/trayCautions';
import { categoryOf } from '../../contest/lookup';
import { numbersOn } from '../../contest/plan/trays';
import { categoryProgress, hasGap } from '../../contest/progress';
import { useAttempt } from '../../hooks/useAttempt';
import type { KeyingState } from '../../stores/keying/state';
import { showTray, startAllBoxes, startTray } from '../../stores/keying/trays';
import { countOf } from '../../text/wording';
import { Question } from './Question';
import { ShortTable } from './ShortTable';

/** The tray so far, and the way to its slips. */
export function TrayPrompt({ keying, step }: { readonly keying: KeyingState; readonly step: Filling }) {
  const attempt = useAttempt();
  const { contest, categoryId, note } = keying;
  const { tray, was } = step;
  const isOnlyTable = onlyTable(contest) !== undefined;
  const numbers = numbersOn(contest, tray).join(', ');
  const offersAll = isOnlyTable && !numbers && hasGap(categoryProgress(contest, categoryId));
  const { name } = categoryOf(contest, categoryId);
  const ofOnlyTable = numbers ? `${name}: the boxes in tray order` : `${name}: tap the boxes in tray order`;
  const hint = offersAll ? 'Or take them all, by number.' : 'Tap a box again to take it out.';
  const cautions = was ? trayCautions(contest, was).join(' ') : '';
  return (
    <View className="gap-2 pt-2">
      {isOnlyTable && <ShortTable contest={contest} categoryId={categoryId} />}
      {cautions !== '' && <Note tone="warning">{cautions}</Note>}
      {note && (
        <Text role="status" color="muted" className="px-1">
          {note}
        </Text>
      )}
      <View className="flex-row items-center">
        <View className="flex-1">
          <Question
            title={isOnlyTable ? ofOnlyTable : `Tap table ${tray.table}'s boxes in tray order`}
            detail={numbers || hint}
          />
        </View>
        {(was || (isOnlyTable && numbers !== '')) && (
          <Button
            tone="plain"
            label="Clear"
            disabled={!numbers}
            onPress={() => showTray({ ...tray, teamIds: [] }, was)}
          />
        )}
      </View>
      {offersAll ? (
        <Button testID="all-boxes" label="All boxes" onPress={() => attempt(() => startAllBoxes(step))} />
      ) : (
        <Button
          testID="start-tray"
          label={numbers ? `Key slips for ${countOf(tray.teamIds.length, 'box', 'boxes')}` : 'Key slips'}
          disabled={!numbers}
          onPress={() => attempt(() => startTray(step))}
        />
      )}
    </View>
  );
}
