import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/measures';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, detail, action }: Props) {
  return (
    <Card style={styles.card}>
      <Icon shape={icon} size={32} color="primary" />
      <Text variant="rowTitle" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.s, paddingVertical: space.l },
  text: { textAlign: 'center' },
  action: { marginTop: space.s, paddingHorizontal: space.l, maxWidth: '100%' },
});
