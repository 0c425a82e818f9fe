import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { remember } from '../base/remember';
import { useAttempt } from '../hooks/useAttempt';
import { dismissNotice, keepNoticeOn, type Notice, usePrompts } from '../stores/prompts';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };
const TWO_LINES = { numberOfLines: 2, maxFontSizeMultiplier: 1.1 };

// Fixed at its first showing, so that a notice does not start over each time it is drawn.
const endOf = remember(({ action }: Notice) => Date.now() + (action ? SHOWN_MS.withAction : SHOWN_MS.plain));

const announceOnce = remember(({ message }: Notice) => AccessibilityInfo.announceForAccessibility(message));

/** The notice for this screen or tab, until its time is up. */
function useNotice(): Notice | null {
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const notice = usePrompts(({ notice, noticeScreen }) =>
    (noticeScreen ?? (isFocused && key)) === key ? notice : null,
  );

  useEffect(() => {
    if (!notice) return;
    announceOnce(notice);
    // A form that gives a notice and closes is gone before this runs, which leaves the notice to the screen beneath.
    const settling = setTimeout(() => keepNoticeOn(key));
    const ending = setTimeout(dismissNotice, endOf(notice) - Date.now());
    return () => [settling, ending].forEach(clearTimeout);
  }, [notice, key]);

  return isFocused ? notice : null;
}

interface SnackbarProps {
  /** Lies over the one row that is its parent, in place of floating at the parent's foot. */
  readonly overRow?: boolean;
}

/** Shows the notice given to `notify`, on the screen where the action left the user and on no other. */
export function Snackbar({ overRow = false }: SnackbarProps) {
  const notice = useNotice();
  const attempt = useAttempt();
  if (!notice) return null;
  const { message, action } = notice;
  const place = overRow ? 'inset-0' : 'inset-x-4 bottom-2 min-h-[52px]';
  return (
    <View
      role="status"
      pointerEvents={overRow ? 'auto' : action ? 'box-none' : 'none'}
      className={`absolute flex-row items-center rounded-row border border-outline bg-selected pl-4 ${place}`}
    >
      <Text className={`flex-1 pr-2 ${overRow ? '' : 'py-2'}`} {...(overRow && TWO_LINES)}>
        {message}
      </Text>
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
