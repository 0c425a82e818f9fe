import { IconButton } from '../../components/IconButton';
import { Row, type RowProps } from '../../components/Row';
import type { Finding } from '../../contest/checks/finding';
import { markChecked } from '../../contest/checks/thingsToCheck';
import { useCorrect } from './useCorrect';

interface WarningRowProps extends Pick<RowProps, 'title' | 'detail' | 'onPress'> {
  readonly warning: Finding;
}

export function WarningRow({ warning, ...row }: WarningRowProps) {
  const correct = useCorrect();
  const mark = () => correct('Marked as checked', (contest) => markChecked(contest, warning));
  return (
    <Row
      icon="warning"
      color="warning"
      action={<IconButton icon="check-box-outline-blank" label="Mark as checked" onPress={mark} />}
      {...row}
    />
  );
}
