import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...props }: ViewProps) {
  return <View className={`rounded-card border border-hairline bg-card p-4 ${className}`} {...props} />;
}
