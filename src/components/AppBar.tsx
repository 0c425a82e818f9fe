import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HelpTopic } from '../routes/routes';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface AppBarProps {
  readonly title: string;
  readonly subtitle?: string;
  /** The topic that the info icon opens. Null on Help itself. */
  readonly help: HelpTopic | null;
  readonly actions?: ReactNode;
  /** The first screen, with nothing to go back to. */
  readonly isRoot?: boolean;
}

export function AppBar({ title, subtitle, help, actions, isRoot = false }: AppBarProps) {
  const navigation = useNavigation();
  return (
    <View className={`min-h-14 flex-row items-center pr-1 ${isRoot ? 'pl-4' : 'pl-1'}`}>
      {!isRoot && <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
      <View className="flex-1 px-1">
        <Text role="heading" variant={isRoot ? 'headline' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      {help && (
        <IconButton icon="info-outline" label="Help" onPress={() => navigation.navigate('Help', { topic: help })} />
      )}
    </View>
  );
}
