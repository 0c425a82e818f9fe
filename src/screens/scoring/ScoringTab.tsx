import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';

export function ScoringTab() {
  const navigation = useNavigation();
  return (
    <Page>
      <Button testID="continue-scoring" label="Continue scoring" onPress={() => navigation.navigate('ScoreEntry')} />
      <Button tone="tonal" label="Verify cards" onPress={() => navigation.navigate('Verify')} />
    </Page>
  );
}
