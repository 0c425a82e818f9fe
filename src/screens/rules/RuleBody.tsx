import { type ComponentProps, type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { CriteriaSection } from './CriteriaSection';
import { JudgesSection } from './JudgesSection';
import { SampleCard } from './SampleCard';
import { ScaleSection } from './ScaleSection';
import { useTieSummary } from './TieSection';

/** In dp, at the normal text size. Any less, and a pinned card would leave no room above the keyboard. */
const PINNING_HEIGHT = 620;

export interface RuleBodyProps extends ComponentProps<typeof JudgesSection>, PropsWithChildren {
  /** What lies one level down. */
  readonly ties: ReactNode;
}

/** The sample card stays in sight, above the questions that change it. */
export function RuleBody({ form, adviseOn, ties, children }: RuleBodyProps) {
  const { height, fontScale } = useWindowDimensions();
  const [showsTies, setShowsTies] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const revealing = useRef(false);
  const tieSummary = useTieSummary(form);
  const isPinned = height / fontScale >= PINNING_HEIGHT;
  const toggleTies = () => {
    revealing.current = !showsTies;
    setShowsTies(!showsTies);
  };
  const reveal = (y: number) => {
    if (revealing.current) scroller.current?.scrollTo({ y, animated: false });
    revealing.current = false;
  };
  return (
    <>
      {isPinned && (
        <View className="px-4 pb-2">
          <SampleCard form={form} />
        </View>
      )}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-4 pb-4">
        {!isPinned && <SampleCard form={form} />}
        {children}
        <CriteriaSection form={form} />
        <ScaleSection form={form} />
        <JudgesSection form={form} adviseOn={adviseOn} />
        <View className="gap-2 pt-4" onLayout={({ nativeEvent }) => reveal(nativeEvent.layout.y)}>
          <Row
            icon="balance"
            title="Ties"
            detail={tieSummary}
            aria-expanded={showsTies}
            trailing={<Icon name={showsTies ? 'expand-less' : 'expand-more'} color="muted" />}
            onPress={toggleTies}
          />
          {showsTies && ties}
        </View>
      </ScrollView>
    </>
  );
}
