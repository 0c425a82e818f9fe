import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';

interface ListRowProps extends PropsWithChildren {
  readonly leading: ReactNode;
  /** What its button removes, such as "criterion 2". */
  readonly name: string;
  readonly caption?: string;
  readonly errors: readonly (string | undefined)[];
  readonly onRemove: () => void;
}

/** A line of bare fields. Its caption and their errors go beneath it. */
export function ListRow({ leading, name, caption, errors, onRemove, children }: ListRowProps) {
  return (
    <View className="gap-1">
      <View className="-mx-2 flex-row items-center">
        <View className="min-w-12 items-center">{leading}</View>
        <View className="flex-1 flex-row gap-2">{children}</View>
        <IconButton icon="remove-circle-outline" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      {caption && (
        <Text variant="caption" color="muted" className="px-11">
          {caption}
        </Text>
      )}
      {errors.map(
        (error) =>
          error && (
            <Note key={error} tone="error">
              {error}
            </Note>
          ),
      )}
    </View>
  );
}

export function AddButton({ label, onPress }: { readonly label: string; readonly onPress: () => void }) {
  return <Button tone="plain" icon="add" label={label} className="-ml-2.5 self-start" onPress={onPress} />;
}
