import { View } from 'react-native';

import { Text } from '../../components/Text';

interface FigureLineProps {
  readonly label: string;
  readonly figure: string;
  /** Of the label, where it is a criterion. */
  readonly color?: string;
  /** The line that the ones above lead to. */
  readonly isResult?: boolean;
}

/** One line of a sum or a comparison. */
export function FigureLine({ label, figure, color, isResult = false }: FigureLineProps) {
  const variant = isResult ? 'label' : 'body';
  return (
    <View accessible className={`flex-row flex-wrap gap-x-4 ${isResult ? 'border-t border-outline pt-2' : ''}`}>
      <Text variant={variant} className="max-w-full" style={color ? { color } : undefined}>
        {label}
      </Text>
      <Text variant={variant} className="max-w-full grow text-right">
        {figure}
      </Text>
    </View>
  );
}
