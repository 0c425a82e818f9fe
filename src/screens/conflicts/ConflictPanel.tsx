import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { cardsAmong } from '../../contest/conflicts/find';
import { discarding, type Resolution, resolutionsOf } from '../../contest/conflicts/resolutions';
import type { Conflict } from '../../contest/conflicts/types';
import { conflictTitle, describeResolution, explainConflict, phonesBehind } from '../../contest/conflicts/wording';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { settleConflict, settleWithUndo } from '../../stores/phones/conflicts';
import { CardLines } from './CardLines';
import { VersionTile } from './VersionTile';

export function ConflictPanel({ contest, conflict }: { readonly contest: Contest; readonly conflict: Conflict }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const place = conflictTitle(contest, conflict);
  const cards = cardsAmong(conflict.changes);
  const [first] = cards;
  const hasVersions = conflict.kind === 'card' || conflict.kind === 'ruling';
  const pick = (resolution: Resolution) => attempt(() => settleWithUndo(conflict, resolution));
  const keyAfresh = ({ categoryId, teamId, judgeId }: NonNullable<typeof first>) =>
    attempt(() => settleConflict(conflict, discarding(conflict))) &&
    navigation.navigate('Keying', { categoryId, teamId, judgeId });
  return (
    <Panel className="gap-2" testID="conflict">
      <Text role="heading" variant="title">
        {place}
      </Text>
      <Text color="muted">{explainConflict(contest, conflict)}</Text>
      {!hasVersions && <CardLines contest={contest} cards={cards} />}
      {resolutionsOf(contest, conflict).map((resolution, index) => {
        const label = describeResolution(contest, conflict, resolution);
        return hasVersions ? (
          <VersionTile
            key={index}
            {...{ contest, conflict, label }}
            change={resolution.shown[0]}
            phones={phonesBehind(contest, resolution.shown)}
            onPress={() => pick(resolution)}
          />
        ) : (
          <Button
            key={index}
            tone={resolution.kind === 'none' ? 'danger' : 'tonal'}
            label={label}
            onPress={() => pick(resolution)}
          />
        );
      })}
      {conflict.kind === 'card' && first && (
        <Button tone="plain" label="Key it afresh" onPress={() => keyAfresh(first)} />
      )}
    </Panel>
  );
}
