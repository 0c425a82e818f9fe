import { View } from 'react-native';

import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { entryOf, isAbsent } from '../../contest/entries';
import { divisionOf, teamOf } from '../../contest/lookup';
import { describeRepeat } from '../../contest/plan/problems';
import { remarksOn } from '../../contest/plan/wording';
import type { Contest, EntryRef } from '../../contest/types';
import { ordinal } from '../../text/wording';
import { BoxTile, Tiles } from './BoxTile';

export interface BoxGroup {
  readonly title: string;
  readonly detail: string;
  /** Team ids by place, with null for a place that is empty. */
  readonly rows: readonly (string | null)[];
  readonly isTray: boolean;
}

interface TrayCardProps {
  readonly contest: Contest;
  readonly categoryId: string;
  readonly group: BoxGroup;
  readonly onPick?: (box: EntryRef) => void;
}

export function TrayCard({ contest, categoryId, group: { title, detail, rows, isTray }, onPick }: TrayCardProps) {
  const boxes = rows.map((teamId) => {
    if (teamId === null) return undefined;
    const box = { categoryId, teamId };
    const team = teamOf(contest, teamId);
    return { box, team, remarks: remarksOn(contest, box), flagged: describeRepeat(contest, box) !== undefined };
  });
  return (
    <Panel className="gap-2" testID="plan-tray">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{detail}</Text>
      </View>
      <Tiles>
        {boxes.map((row, index) => {
          const place = isTray ? ordinal(index + 1) : 'Box';
          if (!row) return <BoxTile key={index} struck caption={place} title="Gone" label={`${place} place, empty`} />;
          const { box, team, remarks, flagged } = row;
          const division = divisionOf(contest, team)?.name;
          return (
            <BoxTile
              key={index}
              caption={division ? `${place} · ${division}` : place}
              title={String(team.turnInNumber)}
              label={[`Box ${team.turnInNumber}`, isTray && place, division, ...remarks].filter(Boolean).join(', ')}
              struck={isAbsent(entryOf(contest, box))}
              flagged={flagged}
              onPress={onPick && (() => onPick(box))}
            />
          );
        })}
      </Tiles>
      {boxes.map(
        (row, index) =>
          row?.remarks[0] && (
            <Note key={index} tone={row.flagged ? 'warning' : 'info'}>
              {`${row.team.turnInNumber}: ${row.remarks.join('. ')}.`}
            </Note>
          ),
      )}
    </Panel>
  );
}
