import { useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Language } from '../src/domain/language';
import { useSystemChrome } from '../src/hooks/useSystemChrome';
import { i18n } from '../src/i18n/i18n';
import type { Scheme } from '../src/theme/palette';
import { ThemeProvider } from '../src/theme/ThemeProvider';

interface Props {
  scheme: Scheme;
  language: Language;
  children: ReactNode;
}

/** All that a view needs around it, in Storybook and in Jest. */
export function StoryFrame({ scheme, language, children }: Props) {
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  useSystemChrome(scheme, scheme);
  return (
    <ThemeProvider scheme={scheme}>
      <GestureHandlerRootView>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
