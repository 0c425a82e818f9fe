import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly testID?: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} className="h-12 w-12 items-center justify-center rounded-full" {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}
