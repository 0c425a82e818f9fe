import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Batch, trayOf, unsavedCards } from '../../contest/keying/batch';
import { trayCautions } from '../../contest/keying/trayCautions';
import type { KeyingState } from '../../stores/keying/state';
import { inform } from '../../stores/prompts';
import { countOf } from '../../text/wording';

const DRAFT_AT_RISK = 'This device is not storing anything. Is it full?';

/** Two lines of fixed height: the gravest warning, or else how the batch stands. */
export function StatusLine({ keying, batch }: { readonly keying: KeyingState; readonly batch: Batch }) {
  const unsaved = unsavedCards(batch).length;
  const warnings = [
    ...(batch.order === 'judge' && unsaved === 0 ? trayCautions(keying.contest, trayOf(batch)) : []),
    ...keying.findings.map(({ message }) => message),
    ...(keying.draftKept ? [] : [DRAFT_AT_RISK]),
  ];
  const standing = keying.note ?? (unsaved > 0 ? `${countOf(unsaved, 'card')} not saved yet` : '');
  const showsWarning = warnings.length > 0 && !keying.note;
  const words = (
    <Text color={showsWarning ? 'warning' : 'muted'} numberOfLines={2} maxFontSizeMultiplier={1.1} className="flex-1">
      {showsWarning ? warnings[0] : standing}
    </Text>
  );
  return (
    <View aria-live={showsWarning ? 'polite' : 'off'} className="h-12 flex-row items-center">
      {showsWarning ? (
        <Touchable
          className="h-12 flex-1 flex-row items-center gap-2"
          onPress={() => void inform('Things to check', warnings.join('\n\n'))}
        >
          <Icon name="warning" size={20} color="warning" />
          {words}
          {warnings.length > 1 && (
            <Text variant="label" color="warning" maxFontSizeMultiplier={1.5}>
              +{warnings.length - 1}
            </Text>
          )}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}
