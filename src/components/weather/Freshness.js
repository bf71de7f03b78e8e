import { ageOf } from '../../utils/forecast/freshness';
import { sentences } from '../../utils/format/text';
import { age } from '../../utils/format/time';
import { Text } from '../base/Text';

export const STALE_NOTE = 'Stale forecast. Do not rely on it.';

/**
 * How old the weather is, and whether the last update failed.
 * @param {{ fetchedAt: number, now: number, notice?: string | null, failed?: boolean, offline?: boolean }} props
 */
export function Freshness({ fetchedAt, now, notice, failed, offline }) {
  const updated = `Updated ${age(ageOf(fetchedAt, now))}${offline ? ', offline' : ''}`;
  const troubled = failed || offline;
  return (
    <Text variant="small" bold={troubled} muted={!troubled}>
      {sentences([notice, failed && "Couldn't update", updated])}
    </Text>
  );
}
