import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { otherPhones } from '../../contest/crew/crew';
import type { Contest } from '../../contest/types';
import { unsentWork, usualPartner } from '../../stores/phones/contacts';
import { lastHeard } from '../../stores/phones/crew';
import { countOf } from '../../text/wording';

/** The way to the next exchange, where a contest has other phones. */
export function ExchangeRow({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const others = otherPhones(contest);
  const phoneId = contest.isHelperCopy ? usualPartner(contest) : others[0]?.id;
  if (phoneId === undefined) return null;
  if (!contest.isHelperCopy && others.length > 1) {
    const detail = countOf(others.length, 'other phone');
    return <Row icon="sync-alt" title="Exchange" detail={detail} onPress={() => navigation.navigate('Phones')} />;
  }
  const unsent = unsentWork(contest);
  const heard = lastHeard(contest, phoneId);
  return (
    <Row
      icon={unsent ? 'sync-problem' : 'sync-alt'}
      color={unsent ? 'warning' : 'muted'}
      title="Exchange"
      detail={contest.isHelperCopy ? `${unsent ? `Not yet sent: ${unsent}` : 'Everything is sent'}\n${heard}` : heard}
      onPress={() => navigation.navigate('Exchange', { phoneId })}
    />
  );
}
