import { useNavigation } from '@react-navigation/native';

import { changedFields } from '../../base/lists';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useContestOnArrival } from '../../hooks/useContest';
import { deviceLocale } from '../../services/locale';
import { editContest } from '../../stores/contests/contests';
import { formatCalendarDate } from '../../text/calendarDate';
import { FinalNote } from '../hub/FinalNote';
import { ContestForm } from './ContestForm';

const TITLE = 'Name and date';

export function ContestDetailsScreen() {
  const navigation = useNavigation();
  const { name, date, finalized } = useContestOnArrival();
  if (finalized) {
    return (
      <Screen title={TITLE} help="contests">
        <FinalNote />
        <Row title={name} detail={formatCalendarDate(date, deviceLocale)} />
      </Screen>
    );
  }
  return (
    <ContestForm
      title={TITLE}
      submitLabel="Save"
      initial={{ name, date }}
      onSubmit={(values) => editContest((contest) => ({ ...contest, ...changedFields({ name, date }, values) }))}
      onDone={() => navigation.goBack()}
    />
  );
}
