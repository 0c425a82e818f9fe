import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { unreadableFile } from '../../base/refusal';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { bytesOf, type Caught, isFrame, isWhole, withFrame } from '../../contest/exchange/frames';
import { type Message, messageFromJson } from '../../contest/exchange/message';
import { isExchange, readJson } from '../../contest/file/json';
import { CONTEST_FILE_LIMIT } from '../../contest/limits';
import { useAttempt } from '../../hooks/useAttempt';
import { pickFile } from '../../services/pickFile';
import { feel } from '../../stores/device/settings';
import { Camera } from './Camera';

function messageIn(bytes: Uint8Array): Message {
  const json = readJson(bytes);
  if (isExchange(json)) return messageFromJson(json);
  throw unreadableFile('It was not made by Exchange. To merge a whole contest file, use Import on the contest list.');
}

/** Once the camera has worked, the next leg starts it without a touch. */
let cameraHasWorked = false;

interface ScanLegProps {
  readonly hint: string;
  readonly onMessage: (message: Message) => Promise<void>;
}

/** Takes in one leg of an exchange, by camera or from a file. */
export function ScanLeg({ hint, onMessage }: ScanLegProps) {
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>(cameraHasWorked ? 'on' : 'off');
  const [progress, setProgress] = useState<Caught | 'foreign' | null>(null);
  // Codes come faster than the screen is drawn.
  const caught = useRef<Caught | null>(null);

  function take(code: string): void {
    const before = caught.current;
    if (before && isWhole(before)) return;
    if (!isFrame(code)) return setProgress(before ?? 'foreign');
    const now = (caught.current = withFrame(before, code));
    cameraHasWorked = true;
    setProgress(now);
    if (!now || !isWhole(now)) return;
    setCamera('off');
    feel('cardDone');
    attempt(() => onMessage(messageIn(bytesOf(now))));
  }

  function start(): void {
    caught.current = null;
    setProgress(null);
    setCamera('on');
  }

  const openFile = async () => {
    const bytes = await pickFile(CONTEST_FILE_LIMIT);
    if (bytes) await onMessage(messageIn(bytes));
  };

  return (
    <>
      <Text color="muted" className="text-center">
        {hint}
      </Text>
      {camera === 'on' ? (
        <View className="aspect-square w-full max-w-[400px] self-center overflow-hidden rounded-card bg-raised">
          {isFocused && <Camera onCode={take} onUnavailable={() => setCamera('unavailable')} />}
        </View>
      ) : (
        <Button
          tone={camera === 'off' ? 'primary' : 'tonal'}
          icon="qr-code-scanner"
          label="Start the camera"
          onPress={start}
        />
      )}
      {camera === 'unavailable' && (
        <Note tone="warning">
          The camera is not allowed or not there. Allow it in this device’s settings, or have the other phone send a
          file.
        </Note>
      )}
      {camera === 'on' && progress === 'foreign' && <Note tone="warning">That code is not from this app.</Note>}
      {camera === 'on' && progress && progress !== 'foreign' && (
        <View className="gap-2">
          <ProgressBar label="Codes read" done={progress.parts.size} total={progress.count} />
          <Text color="muted" className="text-center">
            {`${progress.parts.size} of ${progress.count} codes read. Hold still.`}
          </Text>
        </View>
      )}
      <Button
        tone={camera === 'unavailable' ? 'primary' : 'plain'}
        icon="file-open"
        label="Open a file"
        onPress={() => attempt(openFile)}
      />
    </>
  );
}
