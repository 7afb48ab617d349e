import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { Badge } from './Badge';
import { Text } from './Text';

export function SectionTitle({
  title,
  count,
}: {
  title: string;
  count?: number;
}) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </Text>
      {!!count && <Badge tone="visited" label={String(count)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.s,
  },
  title: { flexShrink: 1 },
});
