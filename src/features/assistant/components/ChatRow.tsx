import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Trash } from '../../../components/ui/Trash';
import { findCountry } from '../../../domain/catalogue';
import type { Conversation } from '../../../domain/chat';
import { localDateOf } from '../../../domain/dates';
import { nameIn, type Language } from '../../../domain/language';
import { formatDate } from '../../../i18n/formatDate';
import { size, space } from '../../../theme/measures';

interface Props {
  conversation: Conversation;
  /** From the list, since a translation hook in every row is slow to mount. */
  t: TFunction;
  language: Language;
  onOpen: (conversation: Conversation) => void;
  onDelete: (conversation: Conversation) => void;
}

export const ChatRow = memo((props: Props) => {
  const { conversation, t, language, onOpen, onDelete } = props;
  const { title, countryIso2, updatedAt } = conversation;
  const country = findCountry(countryIso2);
  const date = formatDate(t, localDateOf(new Date(updatedAt)));
  return (
    <View style={styles.frame}>
      <Row
        testID="chat"
        title={title}
        detail={country ? `${nameIn(country, language)} · ${date}` : date}
        onPress={() => onOpen(conversation)}
        style={styles.row}
      />
      {/* Over the row, not in it: a screen reader cannot reach a button inside another. */}
      <IconButton
        label={t('assistant.deleteChat', { title })}
        icon={Trash}
        color="textSecondary"
        onPress={() => onDelete(conversation)}
        style={styles.trash}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  row: { paddingRight: size.target + space.s },
  trash: { position: 'absolute', right: space.xs },
});
