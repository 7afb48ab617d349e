import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField, type Field } from '../../../components/ui/TextField';
import { isSendable, MESSAGE_LIMIT } from '../../../domain/chat';
import { countCodePoints, tidy } from '../../../domain/text';
import { radius, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';
import { submitOnEnter } from '../utils/submitOnEnter';

interface Props {
  chatId: string;
  editable: boolean;
  canSend: boolean;
  /** Resolves to whether the text was stored. */
  onSend: (text: string) => Promise<boolean>;
}

/** Each chat keeps its own half-typed question. */
export function Composer({ chatId, editable, canSend, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<Field>(null);
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  const text = drafts[chatId] ?? '';
  const setText = (typed: string) =>
    setDrafts(old => ({ ...old, [chatId]: typed }));
  const latest = useRef({ chatId, drafts });
  latest.current = { chatId, drafts };
  const length = countCodePoints(tidy(text));

  async function send() {
    // During a slow write, more may be typed or another chat opened.
    if (
      canSend &&
      (await onSend(text)) &&
      latest.current.drafts[chatId] === text
    ) {
      setText('');
      if (latest.current.chatId === chatId) {
        input.current?.clear();
      }
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextField
          key={chatId}
          ref={input}
          defaultValue={text}
          multiline
          label={t('assistant.message')}
          placeholder={t('assistant.placeholder')}
          readOnly={!editable}
          aria-disabled={!editable}
          invalid={length > MESSAGE_LIMIT}
          onChangeText={setText}
          enterKeyHint="send"
          {...submitOnEnter(send)}
          style={[styles.field, !editable && styles.readOnly]}
        />
        <IconButton
          label={t('assistant.send')}
          icon={SendHorizontal}
          color="onPrimary"
          disabled={!canSend || !isSendable(text)}
          onPress={send}
          style={styles.send}
        />
      </View>
      {length > 0 && <LengthCounter length={length} limit={MESSAGE_LIMIT} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  field: { flex: 1, minWidth: 0, maxHeight: 120 },
  readOnly: { backgroundColor: palette.raised, borderColor: palette.divider },
  send: { borderRadius: radius.card, backgroundColor: palette.primary },
}));
