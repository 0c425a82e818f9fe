import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAttempt } from '../../hooks/useAttempt';

interface QuietActionProps {
  readonly icon: IconName;
  readonly label: string;
  readonly disabled?: boolean;
  readonly run: () => unknown;
}

/** An icon over its word, for an action that must be in sight without rivalling the main one. */
export function QuietAction({ icon, label, disabled, run }: QuietActionProps) {
  const attempt = useAttempt();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => attempt(run)}
      className="min-h-12 min-w-12 items-center justify-center gap-0.5 px-1"
    >
      <Icon name={icon} size={22} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}
