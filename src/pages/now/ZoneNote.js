import { Text } from '../../components/base/Text';

/** Says whose time is shown, when it is not the phone's. @param {{ name: string, offset: string | null }} props */
export function ZoneNote({ name, offset }) {
  return (
    !!offset && (
      <Text variant="small" muted>
        Local time in {name} ({offset})
      </Text>
    )
  );
}
