import { useNavigation } from '@react-navigation/native';

import { useContest } from '../../hooks/useContest';
import { editContest } from '../../stores/contests';
import { ContestForm } from './ContestForm';

export function ContestDetailsScreen() {
  const navigation = useNavigation();
  const { name, date } = useContest();
  return (
    <ContestForm
      title="Name and date"
      submitLabel="Save"
      initial={{ name, date }}
      onSubmit={(values) => editContest((contest) => ({ ...contest, ...values }))}
      onDone={() => navigation.goBack()}
    />
  );
}
