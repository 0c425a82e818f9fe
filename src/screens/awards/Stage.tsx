import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useGuardedPress } from '../../components/TouchPace';
import type { Contest } from '../../contest/types';
import { titleCalled } from '../../scoring/callWording';
import type { Step } from '../../scoring/ceremonySteps';
import { ALL_DIVISIONS } from '../../scoring/placingWording';
import { spansDivisions } from '../../scoring/standings';
import { deviceLocale } from '../../services/locale';
import { formatCalendarDate } from '../../text/calendarDate';
import { CallCard } from './CallCard';
import { CalledSoFar } from './CalledSoFar';
import type { Room } from './stageType';
import { TitleCard } from './TitleCard';

const BOARD_FROM: Room = { width: 860, height: 360 };
const BOARD_SHARE = 0.36;
const MARGIN_SHARE = 0.035;

interface SceneProps {
  readonly contest: Contest;
  readonly step: Step;
  readonly room: Room;
}

function Scene({ contest, step: { round, call }, room }: SceneProps) {
  if (!round) {
    const subtitle = `Awards · ${formatCalendarDate(contest.date, deviceLocale)}`;
    return <TitleCard title={contest.name} subtitle={subtitle} logo={contest.logo} room={room} />;
  }
  const { ranking, calls } = round;
  if (!call) {
    const subtitle = spansDivisions(contest, ranking) ? ALL_DIVISIONS : ranking.division?.name;
    return <TitleCard title={ranking.name} subtitle={subtitle} logo={contest.logo} room={room} />;
  }
  // A champion has the stage alone.
  const hasBoard = room.width >= BOARD_FROM.width && room.height >= BOARD_FROM.height && !titleCalled(call);
  if (!hasBoard) return <CallCard contest={contest} call={call} room={room} />;
  const board = { ...room, width: room.width * BOARD_SHARE };
  const card = { ...room, width: room.width * (1 - BOARD_SHARE - MARGIN_SHARE) };
  return (
    <View className="w-full flex-row items-center justify-between">
      <View style={{ width: card.width }}>
        <CallCard contest={contest} call={call} room={card} />
      </View>
      <CalledSoFar contest={contest} calls={calls.slice(0, calls.indexOf(call) + 1)} room={board} />
    </View>
  );
}

/** Shows one step as large as the screen allows. A touch anywhere on it does what the Next button does. */
export function Stage({ onPress, ...scene }: Omit<SceneProps, 'room'> & { readonly onPress: () => void }) {
  const [frame, setFrame] = useState<Room>();
  const margin = Math.max(16, (frame?.width ?? 0) * MARGIN_SHARE);
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <Pressable
        testID="stage"
        accessible={false}
        tabIndex={-1}
        aria-live="polite"
        onPress={useGuardedPress(onPress)}
        className="grow select-none items-center justify-center web:outline-none"
        style={{ paddingHorizontal: margin }}
      >
        {frame && <Scene {...scene} room={{ width: frame.width - 2 * margin, height: frame.height - 16 }} />}
      </Pressable>
    </ScrollView>
  );
}
