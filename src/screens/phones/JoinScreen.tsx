import { StackActions, useNavigation } from '@react-navigation/native';

import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import type { Message } from '../../contest/exchange/message';
import { landOn } from '../../hooks/landOn';
import { takeMessage } from '../../stores/phones/exchange';
import { ScanLeg } from './ScanLeg';

export function JoinScreen() {
  const navigation = useNavigation();
  async function join(message: Message): Promise<void> {
    const received = await takeMessage(message);
    if (!received) return;
    navigation.dispatch(StackActions.popToTop());
    landOn(navigation, received);
  }
  return (
    <Screen title="Join as a helper" help="phones">
      <ScanLeg
        hint="On the lead phone, open Helpers in the contest’s menu and tap Add a helper. Then scan its code."
        onMessage={join}
      />
      <Note>A helper needs no signal and no subscription, and is sent no names.</Note>
    </Screen>
  );
}
