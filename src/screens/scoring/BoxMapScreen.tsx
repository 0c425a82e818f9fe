import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { BoxGrid } from '../../components/boxGrid/BoxGrid';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { judgedCategories } from '../../contest/lookup';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';

export function BoxMapScreen({ route }: RouteProps<'BoxMap'>) {
  const navigation = useNavigation();
  const contest = useContest();
  const [categoryId, setCategoryId] = useState(route.params.categoryId);
  const categories = judgedCategories(contest).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Screen
      title="Boxes"
      subtitle={contest.finalized ? 'Final. Tap a box to see its cards' : 'Tap a box to see or correct its cards'}
      help="corrections"
      scroll={false}
    >
      <View className="gap-2 px-4 pb-2">
        <Segmented label="Category" options={categories} value={categoryId} onChange={setCategoryId} />
      </View>
      <View className="flex-1 px-4">
        <BoxGrid
          contest={contest}
          categoryId={categoryId}
          onPick={(teamId) => navigation.navigate('Box', { categoryId, teamId })}
        />
      </View>
    </Screen>
  );
}
