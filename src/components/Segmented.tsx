import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
}

export interface SegmentedProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Says whether some options are out of sight. */
  readonly onOverflow?: (overflows: boolean) => void;
}

/** Fills its width, and scrolls sideways where the options do not fit. */
export function Segmented<Value>({ label, options, value, onChange, onOverflow }: SegmentedProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const layouts = useRef(new Map<Value, LayoutRectangle>());
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const overflows = width > 0 && contentWidth > width + 1;
  useEffect(() => onOverflow?.(overflows), [onOverflow, overflows]);
  useEffect(() => {
    const chosen = layouts.current.get(value);
    if (overflows && chosen)
      scroller.current?.scrollTo({ x: Math.max(0, chosen.x + (chosen.width - width) / 2), animated: false });
  }, [overflows, value, width]);
  return (
    <View role="radiogroup" aria-label={label} className="overflow-hidden rounded-full bg-raised">
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onLayout={({ nativeEvent }) => layouts.current.set(option.value, nativeEvent.layout)}
              onPress={() => onChange(option.value)}
              className="min-h-12 grow p-0.5"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full px-2.5 ${chosen ? 'bg-action' : 'bg-raised'}`}
              >
                <Text variant="label" color={chosen ? 'onAction' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
