import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';
import { isSendable, MESSAGE_LIMIT } from '../../../domain/chat';
import { countCodePoints, tidy } from '../../../domain/text';
import { radius, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';
import { submitOnEnter } from '../utils/submitOnEnter';

interface Props {
  editable: boolean;
  canSend: boolean;
  /** Resolves to whether the text was stored. */
  onSend: (text: string) => Promise<boolean>;
}

export function Composer({ editable, canSend, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const latest = useRef(text);
  latest.current = text;
  const length = countCodePoints(tidy(text));

  async function send() {
    // What is typed while a slow write runs must not be cleared with what was sent.
    if (canSend && (await onSend(text)) && latest.current === text) {
      input.current?.clear();
      setText('');
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextField
          ref={input}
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
