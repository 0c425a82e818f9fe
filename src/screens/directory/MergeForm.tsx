import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { knownNumber } from '../../contest/teams/numberRanges';
import { BLANK_TEAM, DETAIL_FIELDS, DETAIL_LABELS } from '../../contest/teams/teamDetails';
import type { TeamDetails } from '../../contest/types';
import type { Pair } from '../../directory/duplicates';
import { mergedDetails } from '../../directory/edits';
import type { Overlap } from '../../directory/overlaps';
import { formatPhone } from '../../directory/phone';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceRegion } from '../../services/locale';
import { useContestList } from '../../stores/contests/contestList';
import { mergeTeams, obstacleIn, overlapsOf } from '../../stores/teams/merging';
import { useUsage } from '../../stores/teams/teamUsage';
import { ChoiceRow } from './ChoiceRow';
import { ContactCard } from './ContactCard';

const describeOverlap = ({ contest, staying, leaving }: Overlap) =>
  `Both are in ${contest.name}. It keeps number ${knownNumber(staying)} as it is entered. Number ${knownNumber(leaving)}, which has no scores, is taken out.`;

interface MergeFormProps {
  readonly pair: Pair;
  readonly onPickAnother: () => void;
}

export function MergeForm({ pair, onPickAnother }: MergeFormProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [usage] = useState(useUsage());
  const { contests } = useContestList();
  const [overlaps] = useState(() => overlapsOf(pair, usage));
  const [details, setDetails] = useState(() => mergedDetails(...pair));
  const obstacle = overlaps.map(obstacleIn).find(Boolean);

  const [first, second] = pair;
  const differing = DETAIL_FIELDS.filter(
    (field) => field !== 'notes' && first[field] && second[field] && first[field] !== second[field],
  );
  const settled = { ...details, ...Object.fromEntries(differing.map((field) => [field, BLANK_TEAM[field]])) };
  // Which contest a team was last in says whose details are the newer.
  const sources = pair.map((team) => {
    const latest = contests.find(({ id }) => usage.get(team)?.includes(id));
    return latest ? `Last in ${latest.name}` : 'In no contest';
  });

  const choiceOf = (field: keyof TeamDetails) => (
    <Section key={field} title={DETAIL_LABELS[field]}>
      <View role="radiogroup" aria-label={DETAIL_LABELS[field]} className="rounded-row border border-hairline bg-card">
        {pair.map((team, at) => (
          <ChoiceRow
            key={team.id}
            title={field === 'phone' ? formatPhone(team.phone, deviceRegion) : team[field]}
            detail={sources[0] === sources[1] ? undefined : sources[at]}
            chosen={details[field] === team[field]}
            onPress={() => setDetails({ ...details, [field]: team[field] })}
          />
        ))}
      </View>
    </Section>
  );

  return (
    <Screen
      title="Merge teams"
      subtitle={details.name}
      help="directory"
      actions={<IconButton icon="restart-alt" label="Merge with another team" onPress={onPickAnother} />}
      footer={
        <Button
          label="Merge"
          disabled={obstacle !== undefined}
          onPress={() => attempt(() => mergeTeams(pair, details, usage)) && navigation.goBack()}
        />
      }
    >
      {obstacle ? (
        <Note tone="error">{obstacle}</Note>
      ) : (
        <>
          <Note>
            {`${differing.length > 0 ? 'Pick what to keep where they differ. ' : ''}Notes and contest histories are joined. Past and final contests keep the details that they have.`}
          </Note>
          {overlaps.map((overlap) => (
            <Note key={overlap.contest.id} tone="warning">
              {describeOverlap(overlap)}
            </Note>
          ))}
        </>
      )}
      {differing.map(choiceOf)}
      <Section title={differing.length > 0 ? 'Also kept' : 'Kept'}>
        <ContactCard team={settled} whenBlank="Neither has any other details." />
      </Section>
    </Screen>
  );
}
