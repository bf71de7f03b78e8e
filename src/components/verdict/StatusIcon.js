import { Icon } from '../base/Icon';

const SHAPES = /** @type {const} */ ({
  GO: 'check-bold',
  CAUTION: 'alert',
  RISKY: 'close-octagon',
});

/**
 * A tick, a triangle or an octagon, so that no verdict depends on colour.
 * @param {Omit<React.ComponentProps<typeof Icon>, 'name'> & {
 *   status: import('../../utils/types').Status | null | undefined,
 * }} props
 */
export function StatusIcon({ status, ...rest }) {
  return <Icon name={status ? SHAPES[status] : 'help-circle-outline'} {...rest} />;
}
