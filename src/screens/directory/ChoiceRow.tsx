import { Icon } from '../../components/Icon';
import { Row, type RowProps } from '../../components/Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'aria-label' | 'onPress'> {
  readonly chosen: boolean;
}

/** One of several options that stay in sight, in a sheet or a card. */
export function ChoiceRow({ chosen, ...row }: ChoiceRowProps) {
  const mark = <Icon name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'} />;
  return <Row flat role="radio" aria-checked={chosen} trailing={mark} {...row} />;
}
