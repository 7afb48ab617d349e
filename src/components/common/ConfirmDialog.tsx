import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { floatingShadow, radius, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Button } from '../ui/Button';
import { isSecondTap } from '../ui/doubleTap';
import { Text } from '../ui/Text';
import { DialogLayer } from './layers';

export interface Confirmation {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Swaps the buttons, so that a double tap cannot confirm two dialogs in a row. */
  cancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The app's one dialog, for what cannot be undone. It is open while it is mounted. */
export function ConfirmDialog(props: Confirmation) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DialogLayer label={props.title} onDismiss={props.onCancel}>
      <View style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {props.title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {props.detail}
          </Text>
          <View style={[styles.buttons, props.cancelFirst && styles.swapped]}>
            <Button
              kind="outline"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={props.onCancel}
            />
            <Button
              kind="danger"
              label={props.confirmLabel}
              onPress={event => isSecondTap(event) || props.onConfirm()}
            />
          </View>
        </ScrollView>
      </View>
    </DialogLayer>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.m,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 320,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    boxShadow: floatingShadow,
  },
  content: { padding: space.sheet, gap: space.s },
  // Cancel comes first in the tree, so that it takes the focus.
  buttons: {
    flexDirection: 'column-reverse',
    marginTop: space.s,
    gap: space.s,
  },
  swapped: { flexDirection: 'column' },
}));
