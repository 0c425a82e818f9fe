import { memo, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { typingOver } from '../../components/typeOver';
import { readCount } from '../../contest/votes/counts';
import { formatCount } from '../../text/wording';
import { useTheme } from '../../theme/useTheme';

interface CountRowProps {
  readonly teamId: string;
  readonly name: string;
  readonly count: number | undefined;
  /** In place of the count, until it is saved. */
  readonly typed: string | undefined;
  readonly onField: (teamId: string, field: TextInput | null) => void;
  readonly onType: (teamId: string, text: string) => void;
  readonly onLeave: (teamId: string) => void;
  readonly onNext: (teamId: string) => void;
}

export const CountRow = memo(function CountRow(props: CountRowProps) {
  const { teamId, name, count, typed, onField, onType, onLeave, onNext } = props;
  const { scheme } = useTheme();
  // "1,2" is no fault while it is on its way to "1,200".
  const [isTyping, setTyping] = useState(false);
  const { error } = readCount(typed ?? '');
  const isWaiting = typed !== undefined && !isTyping;
  const border = isWaiting && error ? 'border-error' : 'border-hairline focus:border-ink';
  return (
    <View className="gap-1 border-b border-hairline py-1.5">
      <View className="flex-row items-center gap-4">
        <Text variant="title" className="flex-1">
          {name}
        </Text>
        <TextInput
          ref={(field) => onField(teamId, field)}
          aria-label={name}
          value={typed ?? (count === undefined ? '' : formatCount(count))}
          inputMode="numeric"
          enterKeyHint="next"
          submitBehavior="submit"
          {...typingOver()}
          autoComplete="off"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.4}
          className={`min-h-12 w-36 rounded-input border bg-raised px-3 text-right font-strong text-input text-ink web:outline-none ${border}`}
          onChangeText={(text) => {
            setTyping(true);
            onType(teamId, text);
          }}
          onBlur={() => {
            setTyping(false);
            if (isTyping) onLeave(teamId);
          }}
          // A browser would leave the field on Enter, even one that holds a fault.
          blurOnSubmit={false}
          onSubmitEditing={() => {
            setTyping(false);
            if (!error) onNext(teamId);
          }}
        />
      </View>
      {isWaiting && <Note tone={error ? 'error' : 'warning'}>{error ?? 'Not saved yet. Check it, then go on.'}</Note>}
    </View>
  );
});
