import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { floatingShadow } from '../../../theme/measures';

interface Props {
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function ZoomButtons({ onZoomIn, onZoomOut }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconButton label={t('map.zoomIn')} icon={Plus} onPress={onZoomIn} />
      <IconButton label={t('map.zoomOut')} icon={Minus} onPress={onZoomOut} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, boxShadow: floatingShadow },
});
