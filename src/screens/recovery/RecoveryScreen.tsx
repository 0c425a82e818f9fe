import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useOpenContest } from '../../stores/contests/commit';
import { useContestList } from '../../stores/contests/contestList';
import { reportFailure } from '../../stores/device/failures';
import { exportStoredContest } from '../../stores/files/exportContest';

interface RecoveryScreenProps {
  readonly cause: string;
  readonly onRestart: () => void;
}

/** Stands outside the navigator, which may be what failed. */
export function RecoveryScreen({ cause, onRestart }: RecoveryScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const openId = useOpenContest(({ contest }) => contest?.id);
  const { contests } = useContestList();
  const exportable = contests
    .filter(({ problem }) => !problem)
    .sort((a, b) => Number(b.id === openId) - Number(a.id === openId));
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScrollView contentContainerClassName="w-full max-w-[720px] gap-4 self-center px-4 py-8">
        <Text role="heading" variant="headline">
          Something went wrong
        </Text>
        <Text variant="prose" color="muted">
          Every saved card is safe. If this keeps happening, export the contest and import it on another device.
        </Text>
        <Button label="Back to contests" onPress={onRestart} />
        {exportable.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            action={
              <Button tone="plain" label="Export" onPress={() => void exportStoredContest(id).catch(reportFailure)} />
            }
          />
        ))}
        <Text selectable variant="caption" color="muted">
          {cause}
        </Text>
      </ScrollView>
    </View>
  );
}
