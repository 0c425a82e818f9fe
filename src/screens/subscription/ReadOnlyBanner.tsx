import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { canScore, scoringLocked } from '../../contest/access';
import type { Contest } from '../../contest/types';
import { accessTo } from '../../stores/contests/access';
import { useSubscribed } from '../../stores/device/subscription';

/** Says why cards cannot be entered, where a contest has more teams than free use allows. */
export function ReadOnlyBanner({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  if (useSubscribed() || contest.finalized || canScore(contest, accessTo(contest.id))) return null;
  const { title, reason, message } = scoringLocked();
  return (
    <View className="w-full max-w-[720px] self-center px-4 pb-2">
      <Row
        icon="lock"
        color="warning"
        title={title}
        detail={reason}
        onPress={() => navigation.navigate('Paywall', { reason: message })}
      />
    </View>
  );
}
