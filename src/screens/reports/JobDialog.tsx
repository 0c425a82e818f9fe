import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { type Job, useJob } from '../../stores/job';
import { formatCount } from '../../text/wording';

/** A job that ends sooner never shows the dialog. */
const QUICK_MS = 250;

function Progress({ title, done, total, cancel }: Job) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUICK_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Overlay label={title} onDismiss={cancel}>
      <View className="flex-1 items-center justify-center p-6">
        <Panel className="w-full max-w-[400px] gap-4">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <ProgressBar label={title} done={done} total={total} />
          <Text color="muted">{done < total ? `${formatCount(done)} of ${formatCount(total)}` : 'Finishing…'}</Text>
          <Button label="Cancel" tone="tonal" onPress={cancel} />
        </Panel>
      </View>
    </Overlay>
  );
}

/** The progress of a long job, with the way to cancel it. */
export function JobDialog() {
  const isFocused = useIsFocused();
  const job = useJob((state) => (isFocused ? state.job : null));
  return job && <Progress {...job} />;
}
