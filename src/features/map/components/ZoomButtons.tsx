import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { floatingShadow } from '../../../theme/measures';
import type { Moves } from '../hooks/useMoves';

interface Props {
  moves: RefObject<Moves | null>;
  /** The end of the zoom's range that the map rests at, if any. */
  limit: 'min' | 'max' | null;
}

export const ZoomButtons = memo(({ moves, limit }: Props) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconButton
        repeats
        label={t('map.zoomIn')}
        icon={Plus}
        disabled={limit === 'max'}
        onPress={() => moves.current?.zoomIn()}
      />
      <IconButton
        repeats
        label={t('map.zoomOut')}
        icon={Minus}
        disabled={limit === 'min'}
        onPress={() => moves.current?.zoomOut()}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, boxShadow: floatingShadow },
});
