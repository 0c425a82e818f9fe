import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '../../components/Text';
import { describeCard } from '../../contest/entries';
import { cursorCard, type Batch } from '../../contest/keying/batch';
import { judgeOf, teamOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';

function Figure({
  name,
  value,
  isLead,
  className,
}: {
  name: string;
  value?: number;
  isLead: boolean;
  className: string;
}) {
  return (
    <View className={className}>
      {value !== undefined && (
        <>
          <Text variant="caption" color="muted" allowFontScaling={false}>
            {name}
          </Text>
          <Text variant={isLead ? 'display' : 'headline'} allowFontScaling={false}>
            {value}
          </Text>
        </>
      )}
    </View>
  );
}

interface CursorReadoutProps {
  readonly contest: Contest;
  readonly batch: Batch;
  readonly awaited: string | undefined;
}

/** The box and the seat, in the free corners above the wheel, where the eye already is. */
export function CursorReadout({ contest, batch, awaited }: CursorReadoutProps) {
  const card = cursorCard(batch);
  const label = card && awaited && `${describeCard(contest, card)}, ${awaited}`;
  const [boxCard, seatCard] = batch.order === 'box' ? [batch.cards[0], card] : [card, batch.cards[0]];

  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      accessible
      role="status"
      aria-label={label}
      testID={label && 'entry-cursor'}
      pointerEvents="none"
      className="absolute inset-x-0 top-0 flex-row justify-between"
    >
      <Figure
        name="Box"
        value={boxCard && teamOf(contest, boxCard.teamId).turnInNumber}
        isLead={false}
        className="items-start"
      />
      <Figure
        name="Seat"
        value={seatCard && judgeOf(contest, seatCard.judgeId).seat}
        isLead={batch.order === 'judge'}
        className="items-end"
      />
    </View>
  );
}
