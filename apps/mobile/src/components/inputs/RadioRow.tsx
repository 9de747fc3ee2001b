import { Icon } from '../kit/Icon';
import { Row, type RowProps } from '../kit/Row';

/** One of several rows, of which one is chosen. */
export function RadioRow({ checked, ...row }: RowProps & { checked: boolean }) {
  const mark = checked ? (
    <Icon name="radio-button-on" ink="accent" size={22} />
  ) : (
    <Icon name="radio-button-off" ink="third" size={22} />
  );
  return <Row {...row} role="radio" aria-checked={checked} mark={mark} />;
}
