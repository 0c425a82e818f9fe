import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useTurn } from '../../services/tabs/turn';
import { takeOverHere } from '../../stores/device/tabs';

/** Stands in for the app in a browser tab whose turn it is not. */
export function WaitingScreen() {
  const isTaking = useTurn((turn) => turn === 'taking');
  return (
    <ScrollView role="main" className="flex-1 bg-ground" contentContainerClassName="grow">
      <EmptyState
        icon="tab"
        title="The app is open in another tab"
        message="One tab works at a time, so that no score is lost. Everything comes along, even a card that is half keyed."
      >
        <Button label="Use here" busy={isTaking} className="px-8" onPress={() => void takeOverHere()} />
      </EmptyState>
    </ScrollView>
  );
}
