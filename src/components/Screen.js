import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { CONTENT_COLUMN, createThemedStyles, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { HeaderButton } from './IconButton';
import { Column, Row } from './Layout';

const SMALL_WINDOW_HEIGHT = 660;

/** Keeps the suggestions below a focused input visible, where the keyboard leaves room for both. */
function getFocusedInputMargin(windowHeight) {
  return windowHeight < SMALL_WINDOW_HEIGHT
    ? SPACING.l
    : SIZES.touchTarget + SPACING.l;
}

const FooterHeightContext = createContext(0);

function Header({ title, variant, actions, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const isHome = variant === 'home';
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="none" style={styles.titleRow}>
        {variant === 'back' && (
          <HeaderButton
            icon="chevron-left"
            label="Zurück"
            onPress={navigation.goBack}
          />
        )}
        {variant === 'close' && (
          <HeaderButton
            icon="close"
            label="Schließen"
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          size={isHome && !isNarrow ? 'headline' : 'title'}
          weight={isHome ? 'bold' : 'semiBold'}
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit={isHome}
          hasCappedScale
          style={[styles.title, isHome && styles.homeTitle]}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children && <View style={styles.headerContent}>{children}</View>}
    </View>
  );
}

function Footer({ onHeightChange, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View
          style={styles.footerContent}
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

/**
 * The frame of a screen: navy header, optional white `toolbar`, content, and a `footer`
 * that stays above the keyboard. `headerVariant` is 'back', 'close' or 'home'.
 */
export function Screen({
  title,
  headerVariant = 'back',
  headerActions,
  headerContent,
  toolbar,
  footer,
  children,
}) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <Header title={title} variant={headerVariant} actions={headerActions}>
        {headerContent}
      </Header>
      {toolbar && (
        <View style={styles.toolbar}>
          <View style={styles.toolbarContent}>{toolbar}</View>
        </View>
      )}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <Column isFlexible>{children}</Column>
      </FooterHeightContext>
      {footer && <Footer onHeightChange={setFooterHeight}>{footer}</Footer>}
    </View>
  );
}

/** The scrolling content of a Screen. It keeps the focused input above keyboard and footer. */
export function ScreenScrollView({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + getFocusedInputMargin(height)}
      keyboardShouldPersistTaps="handled"
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
    >
      <Column
        gap="m"
        style={[
          styles.scrollContent,
          footerHeight === 0 && { marginBottom: insets.bottom },
        ]}
      >
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  titleRow: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.s,
  },
  title: { flex: 1 },
  homeTitle: { marginLeft: SPACING.m },
  headerContent: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.l,
  },
  toolbar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  toolbarContent: {
    ...CONTENT_COLUMN,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.l,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  scrollContent: { ...CONTENT_COLUMN, padding: SPACING.l },
}));
