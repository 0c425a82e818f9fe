import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { formatCalendarDate } from '../../contest/calendarDate';
import { STATUS_LABELS } from '../../contest/progress';
import { countOf } from '../../contest/wording';
import type { ContestSummary } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { openContest } from '../../stores/contests';
import { landingTab } from '../hub/landingTab';

export function ContestRow({ summary }: { readonly summary: ContestSummary }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { id, name, date, teamCount, status } = summary;
  return (
    <Row
      title={name}
      detail={`${formatCalendarDate(date, deviceLocale)} · ${countOf(teamCount, 'team')} · ${STATUS_LABELS[status]}`}
      onPress={() => attempt(() => navigation.navigate('Hub', { screen: landingTab(openContest(id)) }))}
    />
  );
}
