export interface CameraProps {
  /** Called for every QR code in sight, many times a second. */
  readonly onCode: (text: string) => void;
  /** Permission was refused, or there is no camera to be had. */
  readonly onUnavailable: () => void;
}
