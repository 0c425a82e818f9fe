import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { conflictsShown } from '../../contest/conflicts/wording';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';

export function ConflictsRow({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const { length } = conflictsShown(contest);
  if (length === 0) return null;
  return (
    <Row
      icon="call-split"
      color="error"
      title={`${countOf(length, 'conflict')} to settle`}
      detail="Results wait until each is settled from the paper"
      onPress={() => navigation.navigate('Conflicts')}
    />
  );
}
