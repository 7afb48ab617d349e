import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/measures';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextField, type Field } from '../ui/TextField';

interface Props {
  query: string;
  onChange: (query: string) => void;
  ref?: Ref<Field>;
}

export function SearchField({ query, onChange, ref }: Props) {
  const { t } = useTranslation();
  const input = useRef<Field>(null);
  useImperativeHandle(ref, () => input.current!);
  // The field owns its text, so that input methods work. Only clearing is passed down.
  const typed = useRef(query);
  useEffect(() => {
    if (query === '' && typed.current !== '') {
      typed.current = '';
      input.current?.clear();
    }
  }, [query]);

  return (
    <View style={styles.frame}>
      <TextField
        ref={input}
        label={t('countries.search')}
        placeholder={t('countries.search')}
        defaultValue={query}
        onChangeText={text => {
          typed.current = text;
          onChange(text);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.field, query !== '' && styles.withClear]}
      />
      <View style={styles.icon}>
        <Icon shape={Search} size={20} color="textSecondary" />
      </View>
      {query !== '' && (
        <IconButton
          label={t('countries.clearSearch')}
          icon={X}
          color="textSecondary"
          onPress={() => {
            onChange('');
            input.current?.focus();
          }}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', marginHorizontal: space.m, marginTop: 12 },
  field: { paddingLeft: 42 },
  withClear: { paddingRight: size.target },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
