import { Text } from 'react-native';
import type { Country } from '../../domain/catalogue';

/** A picture beside a name: screen readers skip it, and it does not grow with text. */
export function Flag({
  country,
  size = 28,
}: {
  country: Country;
  size?: number;
}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    >
      {country.flag}
    </Text>
  );
}
