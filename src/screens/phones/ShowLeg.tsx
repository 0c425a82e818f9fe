import { useState } from 'react';

import { Refusal, rehearse } from '../../base/refusal';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { framesOf } from '../../contest/exchange/frames';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { outgoing, shareMessage } from '../../stores/phones/exchange';
import { QrLoop } from './QrLoop';

interface ShowLegProps {
  readonly contest: Contest;
  readonly to: string;
  readonly hint: string;
}

/** Gives out one leg of an exchange. It is made once, so that the loop never changes under a camera. */
export function ShowLeg({ contest, to, hint }: ShowLegProps) {
  const attempt = useAttempt();
  const [leg] = useState(() =>
    rehearse(() => {
      const message = outgoing(contest, to);
      return { message, frames: framesOf(message) };
    }),
  );
  if (leg instanceof Refusal) return <Note tone="error">{leg.reason}</Note>;
  const { message, frames } = leg;
  return (
    <>
      {frames ? (
        <>
          <Text color="muted" className="text-center">
            {hint}
          </Text>
          <QrLoop frames={frames} />
        </>
      ) : (
        <Note>This would take over a minute as QR codes. Send it as a file.</Note>
      )}
      <Button
        tone={frames ? 'plain' : 'tonal'}
        icon="share"
        label="Send as a file"
        onPress={() => attempt(() => shareMessage(contest, to, message))}
      />
    </>
  );
}
