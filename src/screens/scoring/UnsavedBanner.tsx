import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { describeUnsaved } from '../../contest/keying/wording';
import type { Contest } from '../../contest/types';
import { readDraft } from '../../stores/keying/drafts';
import { describeTyped, typedCounts } from '../../stores/votes/typedCounts';

function Warning(row: { readonly title: string; readonly detail?: string; readonly onPress: () => void }) {
  return (
    <View className="w-full max-w-[720px] self-center px-4 pb-2">
      <Row icon="warning" color="warning" {...row} />
    </View>
  );
}

/** A contest can read Verified and 100% while a correction waits in score entry. */
export function UnsavedBanner({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const draft = !contest.finalized && readDraft(contest);
  if (!draft) return null;
  return (
    <Warning
      title="Unsaved scores do not count"
      detail={describeUnsaved(contest, draft)}
      onPress={() => navigation.navigate('Keying')}
    />
  );
}

/** The same for a correction that waits in a vote's field. */
export function UnsavedVotesBanner({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const [first] = contest.finalized ? [] : typedCounts(contest);
  if (!first) return null;
  return (
    <Warning
      title="Unsaved votes do not count"
      detail={describeTyped(contest)}
      onPress={() => navigation.navigate('Votes', { categoryId: first.categoryId })}
    />
  );
}
