import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { HelpTopic, RouteProps } from '../../routes/routes';
import { ARTICLES } from './articles';
import type { Passage } from './types';

const TOPICS = Object.keys(ARTICLES) as HelpTopic[];

function PassageView({ heading, text, example }: Passage) {
  return (
    <View className="gap-2 px-1 pb-2">
      <Text role="heading" variant="title">
        {heading}
      </Text>
      <Text variant="prose" color="muted">
        {text}
      </Text>
      {example && (
        <Panel className="gap-2">
          {example.map(([label, figure]) => (
            <View key={label} className="flex-row justify-between gap-4">
              <Text className="flex-1">{label}</Text>
              <Text variant="label">{figure}</Text>
            </View>
          ))}
        </Panel>
      )}
    </View>
  );
}

export function HelpScreen({ route }: RouteProps<'Help'>) {
  const navigation = useNavigation();
  const topic = route.params?.topic;
  const open = (params?: { topic: HelpTopic }) => navigation.dispatch(StackActions.push('Help', params));
  if (!topic) {
    return (
      <Screen title="Help" help={null}>
        <View className="gap-2">
          {TOPICS.map((each) => (
            <Row
              key={each}
              icon={ARTICLES[each].icon}
              title={ARTICLES[each].title}
              onPress={() => open({ topic: each })}
            />
          ))}
        </View>
      </Screen>
    );
  }
  const { title, passages } = ARTICLES[topic];
  return (
    <Screen title={title} subtitle="Help" help={null}>
      {passages.map((passage) => (
        <PassageView key={passage.heading} {...passage} />
      ))}
      <Button tone="tonal" label="All topics" onPress={() => open()} />
    </Screen>
  );
}
