import { StyleSheet, Text } from 'react-native';
import type { Country } from '../../domain/catalogue';
import { usePalette } from '../../theme/ThemeProvider';

/**
 * A picture beside a name: screen readers skip it, and it does not grow with text. A
 * system that lacks the flag draws letters, a box or nothing, which get a colour that
 * can be read and the flag's place.
 */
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
      style={[
        styles.flag,
        {
          color: usePalette().textSecondary,
          fontSize: size,
          lineHeight: size * 1.25,
          minWidth: size * 1.25,
        },
      ]}
    >
      {country.flag}
    </Text>
  );
}

const styles = StyleSheet.create({ flag: { textAlign: 'center' } });
