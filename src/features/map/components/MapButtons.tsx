import Dices from 'lucide-react-native/icons/dices';
import Stamp from 'lucide-react-native/icons/stamp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { floatingShadow, space } from '../../../theme/measures';

interface Props {
  onStartSelecting: () => void;
  onSurprise: () => void;
}

/** On the surface colour: a solid button would dissolve over a visited country. */
export const MapButtons = memo(({ onStartSelecting, onSurprise }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        kind="outline"
        label={t('trip.start')}
        icon={Stamp}
        onPress={onStartSelecting}
        style={styles.button}
      />
      <Button
        kind="outline"
        label={t('map.surpriseMe')}
        icon={Dices}
        onPress={onSurprise}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // As high as the selection's bar, so that the map stays put when one replaces the other.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: 5,
    paddingBottom: space.m,
    pointerEvents: 'box-none',
  },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.s,
    boxShadow: floatingShadow,
  },
});
