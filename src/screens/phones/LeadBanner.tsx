import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { leadName, leads } from '../../contest/crew/crew';
import type { Contest } from '../../contest/types';

/** On a copy that came from a file, says at once that its setup cannot be changed here. */
export function LeadBanner({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  if (leads(contest) || contest.finalized) return null;
  return (
    <View className="w-full max-w-[720px] self-center px-4 pb-2">
      <Row
        icon="devices"
        title={`${leadName(contest)} leads`}
        detail="Take the lead to edit here"
        onPress={() => navigation.navigate('Phones')}
      />
    </View>
  );
}
