import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Primary actions, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** A screen's frame. Without a title it has no header, and its content handles the top inset. */
export function Screen({ title, kind, accessory, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    // Android's adjustResize has no effect edge to edge, so both platforms use padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {title !== undefined && <ScreenHeader title={title} kind={kind} accessory={accessory} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen whose padded content scrolls, for details and forms. */
export function ScrollScreen({
  children,
  scrollViewRef,
  scrollProps,
  ...screenProps
}: ScreenProps & { scrollViewRef?: Ref<ScrollView>; scrollProps?: ScrollViewProps }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.xl + (screenProps.footer ? 0 : bottomInset);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
