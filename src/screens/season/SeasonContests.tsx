import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { List } from '../../components/List';
import { ToggleRow } from '../../components/ToggleRow';
import { optionalNameField } from '../../contest/fields';
import type { ContestSummary } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { changeSeason, pickContests, useSeason } from '../../stores/season/season';
import { formatCalendarDate } from '../../text/calendarDate';
import { countOf } from '../../text/wording';
import { SavedField } from './SavedField';

const YEARS_OFFERED = 2;

const detailOf = ({ date, teamCount, status }: ContestSummary) =>
  `${formatCalendarDate(date, deviceLocale)} · ${status === 'final' ? countOf(teamCount, 'team') : 'Left out until Final'}`;

export function SeasonContests({ contests }: { readonly contests: readonly ContestSummary[] }) {
  const attempt = useAttempt();
  const { name, contestIds } = useSeason();
  const years = [...new Set(contests.map(({ date }) => date.slice(0, 4)))].slice(0, YEARS_OFFERED);
  const idsIn = (year: string) => contests.flatMap(({ id, date }) => (date.startsWith(year) ? id : []));
  const pickOnly = (ids: string[]) => attempt(() => changeSeason({ contestIds: ids }));
  return (
    <List
      data={contests}
      extraData={contestIds}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ToggleRow
          kind="checkbox"
          title={item.name}
          detail={detailOf(item)}
          value={contestIds.includes(item.id)}
          onChange={(isPicked) => attempt(() => pickContests([item.id], isPicked))}
        />
      )}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          <SavedField
            label="Season name"
            placeholder="Printed on the report"
            saved={name}
            schema={optionalNameField}
            onSave={(typed) => changeSeason({ name: typed })}
          />
          <View className="flex-row flex-wrap gap-2">
            {years.map((year) => (
              <Chip key={year} label={`All of ${year}`} onPress={() => pickOnly(idsIn(year))} />
            ))}
          </View>
        </View>
      }
    />
  );
}
