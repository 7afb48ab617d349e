import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** Given on inner screens, absent on a tab's root. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Puts the children in a padded, scrolling column. */
  scrolls?: boolean;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

const Header = memo((props: Pick<Props, 'title' | 'onBack' | 'actions'>) => {
  const { title, onBack, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          onPress={onBack}
        />
      )}
      <View style={[styles.title, !onBack && styles.rootTitle]}>
        <Text
          role="heading"
          variant={onBack ? 'title' : 'tabTitle'}
          color={onBack ? 'text' : 'primary'}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
});

/** A header above a page, clear of the notch and the home bar. */
export function Screen(props: Props) {
  const { title, onBack, actions, scrolls, scroller, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  // Under a tab's root, the tab bar takes the bottom inset.
  const bottom = { paddingBottom: onBack ? insets.bottom : 0 };
  return (
    <View style={styles.screen}>
      <Header title={title} onBack={onBack} actions={actions} />
      <View style={[styles.body, sides, bottom]}>
        {scrolls ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            contentContainerStyle={styles.column}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  title: {
    flex: 1,
    minHeight: size.header,
    justifyContent: 'center',
    paddingRight: space.s,
  },
  rootTitle: { paddingLeft: space.m },
  body: { flex: 1 },
  column: { padding: space.m, gap: space.row },
}));
