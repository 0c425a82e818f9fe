import { View } from 'react-native';

interface ProgressBarProps {
  readonly label: string;
  readonly done: number;
  readonly total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-1.5 overflow-hidden rounded-full bg-selected"
    >
      <View className="h-full rounded-full bg-progress" style={{ width: `${total > 0 ? (done * 100) / total : 0}%` }} />
    </View>
  );
}
