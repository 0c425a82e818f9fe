import { useWindowDimensions, View } from 'react-native';

import { useWindowClass } from '../hooks/useWindowClass';
import { usePrompts } from '../stores/prompts';
import { Button } from './Button';
import { CuedScroll } from './CuedScroll';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Text } from './Text';

/** Shows the oldest question put by `ask`, `confirm` or `inform`. */
export function DialogHost() {
  const question = usePrompts(({ questions }) => questions[0]);
  const { isSideways } = useWindowClass();
  const { height } = useWindowDimensions();
  if (!question) return null;
  const { title, message, choices, dismissLabel = 'Cancel', settle } = question;
  const dismiss = () => settle(undefined);
  return (
    <Overlay label={title} onDismiss={dismiss}>
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center justify-center px-6 ${isSideways ? 'py-6' : 'py-12'}`}
      >
        <Panel className={`max-h-full w-full ${isSideways ? 'max-w-[560px]' : 'max-w-[400px]'}`}>
          {/* A long message scrolls by itself, so that the answers stay in sight. */}
          <CuedScroll key={title} className="shrink" contentContainerClassName="gap-2 p-2">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message && (
              <Text variant="prose" color="muted">
                {message}
              </Text>
            )}
          </CuedScroll>
          <CuedScroll
            className="shrink-0"
            style={{ maxHeight: height * 0.6 }}
            contentContainerClassName="gap-2 p-2 pt-4"
          >
            {choices.map(({ label, answer, tone }, index) => (
              <Button
                key={index}
                label={label}
                tone={tone ?? (index === 0 ? 'primary' : 'tonal')}
                onPress={() => settle(answer)}
              />
            ))}
            <Button label={dismissLabel} tone={choices.length > 0 ? 'plain' : 'primary'} onPress={dismiss} />
          </CuedScroll>
        </Panel>
      </View>
    </Overlay>
  );
}
