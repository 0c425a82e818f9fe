import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { HubRoutes } from '../routes/routes';

const ICONS: Record<keyof HubRoutes, IconName> = {
  Teams: 'groups',
  Judges: 'gavel',
  Categories: 'category',
  Scoring: 'track-changes',
  Results: 'emoji-events',
};

export function HubTabBar({ state, navigation, insets, isRail }: BottomTabBarProps & { readonly isRail: boolean }) {
  return (
    <View
      role="tablist"
      className={`border-hairline bg-card ${isRail ? 'w-24 justify-center rounded-tr-card border-r border-t' : 'flex-row border-t'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const color = selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            testID={`tab-${name.toLowerCase()}`}
            onPress={() => navigation.navigate(name)}
            className={`flex-1 items-center justify-center gap-0.5 ${isRail ? 'max-h-20 min-h-12' : 'min-h-16 py-1'}`}
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${selected ? 'bg-selected' : 'bg-card'}`}
            >
              <Icon name={ICONS[name as keyof HubRoutes]} color={color} />
            </View>
            <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
