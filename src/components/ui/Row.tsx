import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Chevron } from './Chevron';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Enough for the longest note as prose, but not for one that is all line breaks. */
const DETAIL_LINES = 8;

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
}

/** A card in a list that opens something. */
export function Row({
  title,
  detail,
  leading,
  trailing,
  chevron,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const texts = detail ? (
    <View style={styles.texts}>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="detail" color="textSecondary" numberOfLines={DETAIL_LINES}>
        {detail}
      </Text>
    </View>
  ) : (
    <Text variant="rowTitle" style={styles.texts}>
      {title}
    </Text>
  );
  return (
    <Touchable {...rest} style={[styles.row, style]}>
      {leading}
      {trailing ? (
        <View style={styles.body}>
          {texts}
          {trailing}
        </View>
      ) : (
        texts
      )}
      {chevron && <Chevron />}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.m,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  // With large text, what trails drops below the title instead of squeezing it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
