import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { remember } from '../contest/remember';
import { useAttempt } from '../hooks/useAttempt';
import { dismissNotice, type Notice, usePrompts } from '../stores/prompts';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

// Fixed at its first showing, so that a notice does not start over on each new screen.
const endOf = remember(({ action }: Notice) => Date.now() + (action ? SHOWN_MS.withAction : SHOWN_MS.plain));

/** Shows the notice given to `notify`, on the screen in front. */
export function Snackbar() {
  const isFocused = useIsFocused();
  const notice = usePrompts((prompts) => (isFocused ? prompts.notice : null));
  const attempt = useAttempt();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, endOf(notice) - Date.now());
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { message, action } = notice;
  return (
    <View
      role="status"
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 bottom-2 min-h-[52px] flex-row items-center rounded-row border border-outline bg-selected pl-4"
    >
      <Text className="flex-1 py-2 pr-2">{message}</Text>
      {action && (
        <Button
          tone="plain"
          label={action.label}
          onPress={() => {
            dismissNotice();
            attempt(action.run);
          }}
        />
      )}
    </View>
  );
}
