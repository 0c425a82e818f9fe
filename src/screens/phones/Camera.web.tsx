import { useEffect, useRef } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';
import { watchForCodes } from '../../services/browserScanner';
import type { CameraProps } from './cameraTypes';

const FILLS = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** The only place that asks for the camera. */
export function Camera({ onCode, onUnavailable }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [found, giveUp] = [useStableCallback(onCode), useStableCallback(onUnavailable)];
  useEffect(() => {
    const watch = new AbortController();
    if (video.current) watchForCodes(video.current, found, watch.signal).catch(() => watch.signal.aborted || giveUp());
    return () => watch.abort();
  }, [found, giveUp]);
  return <video ref={video} muted playsInline aria-label="Camera" style={FILLS} />;
}
