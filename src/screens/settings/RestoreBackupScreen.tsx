import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import type { Backup } from '../../db/backup/file';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { closePreview, restore, type RestorePreview, useRestorePreview } from '../../stores/files/backup/restore';
import type { RestoreStep } from '../../stores/files/backup/steps';
import { formatInstant } from '../../text/calendarDate';
import { countOf, listOf } from '../../text/wording';

const TITLE = 'Restore a backup';

const ADDS = { heading: 'New to this device', note: '' };
const REPLACES = {
  heading: 'Different on this device',
  note: 'Tick any that the backup should replace. A contest that is replaced is set aside, and its menu can restore it.',
};

type Heading = typeof ADDS;

const replaces = ({ effect }: RestoreStep) => effect === 'replaces';

const under = (heading: Heading, steps: readonly RestoreStep[]) => (steps.length > 0 ? [heading, ...steps] : []);

function describeBackup({ createdAt, contests, directory, ruleSets }: Backup): string {
  const counts = [
    countOf(contests.length, 'contest'),
    countOf(directory.length, 'team'),
    countOf(ruleSets.length, 'rule set'),
  ];
  return `Made ${formatInstant(createdAt, deviceLocale)}, with ${listOf(counts)}.`;
}

function HeadingLine({ heading, note }: Heading) {
  return (
    <View className="gap-1 px-1 pt-2">
      <Text role="heading" variant="label" color="muted">
        {heading}
      </Text>
      {note !== '' && <Text color="muted">{note}</Text>}
    </View>
  );
}

function StepChoice({ backup, steps }: RestorePreview) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const additions = steps.filter((step) => !replaces(step));
  const [chosen, setChosen] = useState(additions);
  const tick = (step: RestoreStep, on: boolean) =>
    setChosen(steps.filter((each) => (each === step ? on : chosen.includes(each))));

  function draw(line: Heading | RestoreStep) {
    if ('heading' in line) return <HeadingLine {...line} />;
    const { title, detail, effect } = line;
    if (effect === 'needed') return <Row title={title} detail={detail} />;
    const choice = { value: chosen.includes(line), onChange: (on: boolean) => tick(line, on) };
    return <ToggleRow kind="checkbox" title={title} detail={detail} {...choice} />;
  }

  const replacing = chosen.filter(replaces).length;
  return (
    <Screen
      title={TITLE}
      help="sharing"
      scroll={false}
      footer={
        <Button
          label={replacing > 0 ? `Restore, replacing ${countOf(replacing, 'item')}` : 'Restore'}
          disabled={chosen.length === 0}
          onPress={() => attempt(() => restore(chosen)) && navigation.goBack()}
        />
      }
    >
      <List
        data={[...under(ADDS, additions), ...under(REPLACES, steps.filter(replaces))]}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={<Text className="px-1 pb-2">{describeBackup(backup)}</Text>}
      />
    </Screen>
  );
}

export function RestoreBackupScreen() {
  const [{ preview }] = useState(useRestorePreview.getState);
  useEffect(closePreview, []);
  if (preview && preview.steps.length > 0) return <StepChoice {...preview} />;
  return (
    <Screen title={TITLE} help="sharing">
      <EmptyState
        icon="check"
        title="Everything in this backup is already here"
        message={preview ? describeBackup(preview.backup) : undefined}
      />
    </Screen>
  );
}
