// On iOS a sheet is a view controller of its own. It would hide the app's toasts, and
// UIKit can drop its dismissal while a Modal above it is being dismissed too.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { motion } from '../../theme/measures';
import type { DialogLayerProps } from './layers';

export function DialogLayer({ onDismiss, children }: DialogLayerProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        entering={FadeIn.duration(motion.enter)}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

export function ToastLayer({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
