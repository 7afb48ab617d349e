import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDragToClose } from './useDragToClose';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

type HeaderProps = Pick<Props, 'title' | 'onClose'> & { gesture: PanGesture };

const Header = memo(({ title, gesture, onClose }: HeaderProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GestureDetector gesture={gesture}>
      <View>
        <View style={styles.grabber} />
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton label={t('common.close')} icon={X} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
});

/** A panel at the bottom of a transparent modal screen, above the keyboard. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const styles = useStyles();
  const drag = useDragToClose(onClose);
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose inset the panel has already.
      keyboardVerticalOffset={-bottom}
      style={[
        styles.scrim,
        { paddingTop: top + space.s, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Touchable
        role="none"
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: bottom + space.m }, drag.style]}
      >
        <Header title={title} gesture={drag.gesture} onClose={onClose} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: 2,
    backgroundColor: palette.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sheet,
    paddingRight: space.s,
  },
  // As much as a single line has beside the button, so that more lines keep clear of the grabber.
  title: { flex: 1, paddingVertical: 12 },
  scroller: { flexGrow: 0 },
  content: {
    paddingHorizontal: space.sheet,
    paddingVertical: space.xs,
    gap: space.s,
  },
  footer: { paddingHorizontal: space.sheet, paddingTop: space.s },
}));
