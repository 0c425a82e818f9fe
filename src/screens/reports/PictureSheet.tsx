import { useRef, useState } from 'react';
import { PixelRatio, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { rankingTitle } from '../../scoring/placingWording';
import { isHonoured } from '../../scoring/prizeShares';
import { rankingsOf, standingsOf } from '../../scoring/standings';
import { sharePicture } from '../../stores/reports/winners';
import { WinnersPicture } from './WinnersPicture';

const DEPTHS = [3, 5, 10].map((depth) => ({ value: depth, label: `Top ${depth}` }));
const PIXELS_WIDE = 1080;
const WIDEST_PREVIEW = 360;

export function PictureSheet({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const screen = useWindowDimensions();
  const fullSize = useRef<View>(null);
  const [chosen, setChosen] = useState(0);
  const [depth, setDepth] = useState(5);
  const rankings = rankingsOf(standingsOf(contest)).filter((each) =>
    each.placings.some((placing) => isHonoured(contest, each, placing)),
  );
  const ranking = rankings[chosen];
  const share = (subject: string) =>
    attempt(() => fullSize.current && sharePicture(contest, subject, fullSize.current));
  return (
    <Sheet tall title="Share as a picture" onClose={onClose}>
      {ranking ? (
        <>
          <View className="gap-2 px-4 pb-2">
            <Segmented
              label="List"
              options={rankings.map((each, value) => ({ value, label: rankingTitle(each) }))}
              value={chosen}
              onChange={setChosen}
            />
            <Segmented label="Places" options={DEPTHS} value={depth} onChange={setDepth} />
          </View>
          <ScrollView focusable contentContainerClassName="items-center">
            <WinnersPicture {...{ contest, ranking, depth }} width={Math.min(WIDEST_PREVIEW, screen.width - 32)} />
          </ScrollView>
          <Button icon="share" label="Share picture" className="m-4" onPress={() => share(rankingTitle(ranking))} />
          {/* The copy that is shared lies out of sight, so that it has as many pixels on any screen. */}
          <View aria-hidden pointerEvents="none" className="absolute top-0" style={{ left: -3 * PIXELS_WIDE }}>
            <WinnersPicture ref={fullSize} {...{ contest, ranking, depth }} width={PIXELS_WIDE / PixelRatio.get()} />
          </View>
        </>
      ) : (
        <EmptyState icon="emoji-events" title="No team placed" />
      )}
    </Sheet>
  );
}
