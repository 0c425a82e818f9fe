import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { Row } from '../../components/Row';
import { thingsToCheck } from '../../contest/checks/thingsToCheck';
import { describeBox } from '../../contest/entries';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';

export function ThingsToCheck({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  // The first look reads every card, so the rest of the tab is drawn before it.
  const checked = useDeferredValue<Contest | null>(contest, null);
  const warnings = checked ? thingsToCheck(checked) : [];
  const [gravest] = warnings;
  if (!checked || !gravest) return null;
  return (
    <Row
      icon="warning"
      color="warning"
      title={`${countOf(warnings.length, 'thing')} to check`}
      detail={`${describeBox(checked, gravest)}: ${gravest.message}`}
      onPress={() => navigation.navigate('Checks')}
    />
  );
}
