import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useContestList } from '../../stores/contests/contestList';
import { formatCount } from '../../text/wording';

/** Absent while nothing is there. */
export function RecentlyDeletedRow() {
  const navigation = useNavigation();
  const count = useContestList(({ deleted }) => deleted.length);
  if (count === 0) return null;
  return (
    <View className="items-center pt-2">
      <Button
        tone="plain"
        icon="delete-outline"
        label={`Recently deleted (${formatCount(count)})`}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </View>
  );
}
