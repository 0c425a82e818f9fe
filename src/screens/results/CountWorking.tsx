import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import type { CategoryResult } from '../../scoring/analysis/team';
import { describeReasons } from '../../scoring/analysis/wording';

/** A vote has no arithmetic to show, only its rule and the way to its numbers. */
export function CountWorking({ result: { category, entry } }: { readonly result: CategoryResult }) {
  const navigation = useNavigation();
  return (
    <>
      {describeReasons(entry).map((reason) => (
        <Note key={reason}>{reason}</Note>
      ))}
      <Note>The highest count wins, and level teams share a place.</Note>
      <Button
        tone="tonal"
        label="Open the counts"
        onPress={() => navigation.navigate('Votes', { categoryId: category.id })}
      />
    </>
  );
}
