import { encodeQR } from 'qr';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FRAMES_A_SECOND } from '../../contest/exchange/frames';

const LARGEST = 560;
/** What the bar, the switch and the buttons take of a window's height. */
const AROUND = 350;

/** One stroke for each run of dark modules in a row. */
function drawingOf(frame: string) {
  const rows = encodeQR(frame, 'raw', { ecc: 'low', border: 4 });
  const strokes = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: run, index }) => `M${index} ${y}h${run.length}v1H${index}z`,
    ),
  );
  return { modules: rows.length, path: strokes.join('') };
}

/** Shows the frames in turn, without end. Black on white in either theme, since a scanner needs that. */
export function QrLoop({ frames }: { readonly frames: readonly string[] }) {
  const { width, height } = useWindowDimensions();
  const [shown, setShown] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setShown((last) => (last + 1) % frames.length), 1000 / FRAMES_A_SECOND);
    return () => clearInterval(timer);
  }, [frames]);
  const frame = frames[shown % frames.length] ?? '';
  const { modules, path } = useMemo(() => drawingOf(frame), [frame]);
  const side = Math.min(width - 32, Math.max(height - AROUND, 240), LARGEST);
  return (
    <View role="img" aria-label="QR code" testID="qr-loop" className="self-center overflow-hidden rounded-input">
      <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#ffffff" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
