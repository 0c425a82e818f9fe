import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { STATUS_LABELS } from '../../contest/progress';
import type { ContestStatus } from '../../contest/types';
import type { ContestSummary } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { openContest } from '../../stores/contests/contests';
import { formatCalendarDate } from '../../text/calendarDate';
import { countOf } from '../../text/wording';
import type { ColorName } from '../../theme/palette';
import { landingTab } from '../hub/landingTab';

const STATUS_COLORS: Record<ContestStatus, ColorName> = {
  setup: 'muted',
  scoring: 'progress',
  verified: 'success',
  final: 'ink',
};

const PROBLEMS = {
  damaged: { label: 'Damaged', advice: 'Import its file to bring it back' },
  newer: { label: 'Newer version', advice: 'Update the app to open it' },
};

export function ContestRow({ summary, onMenu }: { readonly summary: ContestSummary; readonly onMenu: () => void }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { id, name, date, teamCount, status, problem, isHelperCopy } = summary;
  const day = formatCalendarDate(date, deviceLocale);
  const facts = isHelperCopy ? ['Helping', day] : [day, countOf(teamCount, 'team')];
  return (
    <Row
      title={name}
      detail={problem ? PROBLEMS[problem].advice : facts.join(' · ')}
      trailing={
        <View className="-ml-2 -mr-4 rounded-full bg-raised px-2 py-1">
          <Text variant="caption" color={problem ? 'error' : STATUS_COLORS[status]}>
            {problem ? PROBLEMS[problem].label : STATUS_LABELS[status]}
          </Text>
        </View>
      }
      action={<IconButton icon="more-vert" label={`More for ${name}`} onPress={onMenu} />}
      onPress={() => attempt(() => navigation.navigate('Hub', { screen: landingTab(openContest(id)) }))}
    />
  );
}
