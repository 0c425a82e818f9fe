import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatCalendarDate } from '../../contest/calendarDate';
import { changedFields } from '../../contest/changedFields';
import { useContestOnArrival } from '../../hooks/useContest';
import { deviceLocale } from '../../services/locale';
import { editContest } from '../../stores/contests';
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
