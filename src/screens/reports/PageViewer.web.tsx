import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TouchPace } from '../../components/TouchPace';
import type { PageViewerProps } from './PageViewer';

const ZOOMS = [1, 1.5, 2.25, 3.5];

/** Shows the report's HTML in a sandboxed frame, scaled to fit and then by the zoom. */
export function PageViewer({ title, html, width }: PageViewerProps) {
  const [room, setRoom] = useState({ width, height: 0 });
  const [level, setLevel] = useState(0);
  const scale = Math.min(1, room.width / width) * (ZOOMS[level] ?? 1);
  return (
    <View
      className="flex-1 overflow-hidden"
      // A screen out of sight measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <iframe
        title={title}
        // The report's own policy forbids scripts. This only lets accessibility checkers into the frame.
        sandbox="allow-scripts"
        srcDoc={html}
        style={{
          position: 'absolute',
          border: 0,
          width: room.width / scale,
          height: room.height / scale,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
      <View className="absolute bottom-2 right-4 flex-row rounded-full border border-outline bg-card">
        <TouchPace value="repeat Zoom">
          <IconButton icon="zoom-out" label="Zoom out" disabled={level === 0} onPress={() => setLevel(level - 1)} />
          <IconButton
            icon="zoom-in"
            label="Zoom in"
            disabled={level === ZOOMS.length - 1}
            onPress={() => setLevel(level + 1)}
          />
        </TouchPace>
      </View>
    </View>
  );
}
