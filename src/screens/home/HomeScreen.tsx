import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAttempt } from '../../hooks/useAttempt';
import { useImportContest } from '../../hooks/useImportContest';
import { useContestList } from '../../stores/contestList';
import { openContest } from '../../stores/contests';

export function HomeScreen() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const importContest = useImportContest();
  const { contests } = useContestList();
  return (
    <Screen
      isRoot
      title="Contests"
      help="contests"
      actions={
        <>
          <IconButton icon="groups" label="Team directory" onPress={() => navigation.navigate('Directory')} />
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
      footer={<Button tone="tonal" label="Import" testID="import-contest" onPress={importContest} />}
    >
      {contests.map(({ id, name }) => (
        <Row key={id} title={name} onPress={() => attempt(() => openContest(id)) && navigation.navigate('Hub')} />
      ))}
    </Screen>
  );
}
