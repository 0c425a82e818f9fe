import { type Ref, useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { Text, type TextProps } from '../../components/Text';
import type { Contest } from '../../contest/types';
import { topPlaces } from '../../reports/winners/topPlaces';
import { rankingTitle } from '../../scoring/placingWording';
import type { Ranking } from '../../scoring/standings';
import { deviceLocale } from '../../services/locale';
import { formatCalendarDate } from '../../text/calendarDate';
import { medalFor, PALETTES } from '../../theme/palette';

const INK = PALETTES.dark;

/** The width that the sizes below are for. */
const DRAWN_WIDTH = 360;

interface InkedProps extends TextProps {
  readonly size: number;
  readonly ink?: string;
}

/** It looks the same whatever the device's theme and text size. A browser's canvas has no tabular figures. */
const Inked = ({ size, ink = INK.ink, ...props }: InkedProps) => (
  <Text
    allowFontScaling={false}
    style={{ fontSize: size, lineHeight: size * 1.25, color: ink, fontVariant: [] }}
    {...props}
  />
);

const WIDEST_LOGO = 2.5;

/** On white, as on paper, since a logo may be dark and see-through. */
function Logo({ uri, height }: { readonly uri: string; readonly height: number }) {
  const [aspect, setAspect] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (wide, high) => setAspect(Math.min(WIDEST_LOGO, wide / high)));
  }, [uri]);
  return (
    <View style={{ padding: height / 12, borderRadius: height / 8, backgroundColor: PALETTES.light.ground }}>
      <Image alt="" source={{ uri }} resizeMode="contain" style={{ width: aspect * height, height }} />
    </View>
  );
}

interface WinnersPictureProps {
  readonly contest: Contest;
  readonly ranking: Ranking;
  readonly depth: number;
  readonly width: number;
  readonly ref?: Ref<View>;
}

/** The top places, to post. It is 4 by 5, as feeds show it, and grows only for a wide tie or long names. */
export function WinnersPicture({ contest, ranking, depth, width, ref }: WinnersPictureProps) {
  const { rows, rest } = topPlaces(contest, ranking, depth);
  const unit = width / DRAWN_WIDTH;
  const size = unit * (rows.length <= 3 ? 17.5 : rows.length <= 5 ? 16 : 11.5);
  const frame = { width, minHeight: width * 1.25, padding: 20 * unit, gap: 10 * unit, backgroundColor: INK.ground };
  return (
    <View ref={ref} collapsable={false} style={frame}>
      <View className="flex-row items-center" style={{ gap: 12 * unit }}>
        {contest.logo && <Logo uri={contest.logo} height={44 * unit} />}
        <View className="flex-1">
          <Inked variant="headline" size={18 * unit}>
            {contest.name}
          </Inked>
          <Inked size={11 * unit} ink={INK.muted}>
            {formatCalendarDate(contest.date, deviceLocale)}
          </Inked>
        </View>
      </View>
      <View className="flex-row items-center" style={{ gap: 8 * unit }}>
        <Inked variant="headline" size={24 * unit} className="flex-1">
          {rankingTitle(ranking)}
        </Inked>
        <Inked variant="label" size={11 * unit} ink={contest.finalized ? INK.muted : INK.warning}>
          {contest.finalized ? 'Final' : 'Provisional'}
        </Inked>
      </View>
      <View className="grow" style={{ gap: size / 4 }}>
        {rows.map(({ teamId, place, name, title, total }) => {
          const medal = medalFor(place);
          const badge = { width: size * 1.7, height: size * 1.7, backgroundColor: medal?.fill ?? INK.selected };
          return (
            <View
              key={teamId}
              className="grow flex-row items-center"
              style={{
                gap: size * 0.6,
                paddingHorizontal: size * 0.6,
                paddingVertical: size / 8,
                borderRadius: size * 0.7,
                backgroundColor: INK.card,
              }}
            >
              <View className="items-center justify-center rounded-full" style={badge}>
                <Inked variant="headline" size={size * 0.9} ink={medal?.ink}>
                  {place}
                </Inked>
              </View>
              <View className="flex-1">
                {title !== '' && (
                  <Inked variant="label" size={size * 0.66} ink={medal?.fill ?? INK.muted}>
                    {title}
                  </Inked>
                )}
                <Inked variant="title" size={size}>
                  {name}
                </Inked>
              </View>
              <Inked size={size * 0.85} ink={INK.muted}>
                {total}
              </Inked>
            </View>
          );
        })}
        {rest !== '' && <Inked size={12 * unit}>{rest}</Inked>}
      </View>
    </View>
  );
}
