import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { Note } from '../../components/Note';
import { Segmented } from '../../components/Segmented';
import { Stepper } from '../../components/Stepper';
import { ToggleRow } from '../../components/ToggleRow';
import { numberFrom } from '../../contest/fields';
import { placePointsField, type Season, SEASON_LIMITS } from '../../directory/season/choices';
import { useAttempt } from '../../hooks/useAttempt';
import { changeSeason, currentSeason, useSeason } from '../../stores/season/season';
import { ordinal } from '../../text/wording';
import { SavedField } from './SavedField';

const BASES = [
  { value: 'places', label: 'Points by place' },
  { value: 'scores', label: 'Total score' },
] as const;

const typedPoints = z
  .string()
  .transform((typed) => numberFrom(typed.trim() || '0'))
  .pipe(placePointsField);

const POINTS_FIELD = { schema: typedPoints, inputMode: 'numeric', placeholder: '0', selectTextOnFocus: true } as const;

const savePlace = (at: number) => (value: number) =>
  changeSeason({ points: currentSeason().points.map((old, each) => (each === at ? value : old)) });

export function SeasonPoints() {
  const attempt = useAttempt();
  const { basis, points, pointsBeyond, best, contestIds } = useSeason();
  const change = (choices: Partial<Season>) => attempt(() => changeSeason(choices));
  const setPlaces = (length: number) =>
    change({ points: Array.from({ length }, (_, at) => points[at] ?? pointsBeyond) });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4 pt-2">
      <ToggleRow
        title="Count only each team’s best contests"
        value={best !== null}
        onChange={(isLimited) => change({ best: isLimited ? Math.max(1, contestIds.length - 1) : null })}
      />
      {best !== null && (
        <Stepper
          label="Contests that count"
          value={best}
          min={1}
          max={SEASON_LIMITS.contests}
          onChange={(count) => change({ best: count })}
        />
      )}
      <Segmented label="Rank teams on" options={BASES} value={basis} onChange={(value) => change({ basis: value })} />
      {basis === 'scores' ? (
        <Note>Each contest’s totals are added as they are, which is fair where the contests share their rules.</Note>
      ) : (
        <>
          <Stepper
            label="Places in the table"
            value={points.length}
            min={1}
            max={SEASON_LIMITS.places}
            onChange={setPlaces}
          />
          <View className="-m-1 flex-row flex-wrap">
            {points.map((value, at) => (
              <SavedField
                key={at}
                className="w-1/3 p-1"
                label={`${ordinal(at + 1)} place`}
                saved={String(value)}
                onSave={savePlace(at)}
                {...POINTS_FIELD}
              />
            ))}
          </View>
          <SavedField
            label="Every later place"
            saved={String(pointsBeyond)}
            onSave={(value) => changeSeason({ pointsBeyond: value })}
            {...POINTS_FIELD}
          />
          {[...points.slice(1), pointsBeyond].some((value, at) => value > (points[at] ?? 0)) && (
            <Note tone="warning">A lower place earns more than the one above it.</Note>
          )}
        </>
      )}
    </ScrollView>
  );
}
