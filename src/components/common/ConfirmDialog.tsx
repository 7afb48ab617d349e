import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DialogLayer } from './layers';

interface Props {
  title: string;
  detail: string;
  /** Without it the dialog only tells, and has the one button. */
  confirmLabel?: string;
  confirmKind?: 'danger' | 'primary';
  cancelLabel?: string;
  /** Swaps the buttons, so that no two taps on one spot can confirm two questions in a row. */
  cancelFirst?: boolean;
  onConfirm?: () => void;
  onCancel: () => void;
}

/**
 * The app's one dialog, for what cannot be undone. It is open while it is mounted.
 * It grows both ways from a fixed line between its buttons, so that whatever the words and
 * their size, the upper button of one question never overlaps the lower button of the next.
 */
export function ConfirmDialog(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const cancelButton = useRef<View>(null);
  useEffect(() => Keyboard.dismiss(), []);

  const confirm = props.confirmLabel !== undefined && (
    <Button
      kind={props.confirmKind ?? 'danger'}
      label={props.confirmLabel}
      onPress={props.onConfirm}
    />
  );
  const cancel = (
    <Button
      ref={cancelButton}
      kind="outline"
      label={props.cancelLabel ?? t('common.cancel')}
      onPress={props.onCancel}
    />
  );
  return (
    <DialogLayer
      label={props.title}
      onShow={() => cancelButton.current?.focus()}
      onDismiss={props.onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.aboveLine}>
          <View style={[styles.top, { marginTop: top + space.m }]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
              <Text role="heading" variant="title">
                {props.title}
              </Text>
              <Text variant="detail" color="textSecondary">
                {props.detail}
              </Text>
            </ScrollView>
            {props.cancelFirst ? cancel : confirm}
          </View>
        </View>
        <View style={styles.belowLine}>
          <View style={styles.bottom}>
            {props.cancelFirst ? confirm : cancel}
          </View>
        </View>
      </View>
    </DialogLayer>
  );
}

const useStyles = themedStyles(palette => {
  const piece = {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    padding: space.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  } as const;
  return {
    scrim: {
      flex: 1,
      paddingHorizontal: space.m,
      backgroundColor: palette.scrim,
    },
    aboveLine: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 330,
      justifyContent: 'flex-end',
    },
    // The pieces overlap, so that no seam shows between them.
    belowLine: { flexGrow: 1, flexBasis: 130, marginTop: -1 },
    top: {
      ...piece,
      flexShrink: 1,
      gap: space.s,
      paddingBottom: space.xs + 1,
      borderBottomWidth: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    bottom: {
      ...piece,
      paddingTop: space.xs,
      borderTopWidth: 0,
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
    },
    words: { gap: space.s, paddingBottom: space.s },
  };
});
