import { Camera as CameraAccess, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';
import type { CameraProps } from './cameraTypes';

const FILLS = { flex: 1 };

/** The only place that asks for the camera. */
export function Camera({ onCode, onUnavailable }: CameraProps) {
  const [isAllowed, setAllowed] = useState(false);
  const giveUp = useStableCallback(onUnavailable);
  useEffect(() => {
    CameraAccess.requestCameraPermissionsAsync().then(({ granted }) => (granted ? setAllowed(true) : giveUp()), giveUp);
  }, [giveUp]);
  if (!isAllowed) return null;
  return (
    <CameraView
      style={FILLS}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={giveUp}
    />
  );
}
