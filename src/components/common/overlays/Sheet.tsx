import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { Text } from '../Text';

interface SheetProps {
  isOpen: boolean;
  /** Called once the sheet has left the screen, whether isOpen or the user closed it. */
  onClose(): void;
  title?: string;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The library measures the window and its insets once, so a change needs a new sheet.
  const layoutKey = `${useWindowDimensions().width}/${useSafeAreaInsets().top}`;
  const sheetRef = useRef<ActionSheetRef>(null);
  const isShownRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      // The library avoids only a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      isShownRef.current = true;
      sheetRef.current?.show();
    } else if (isShownRef.current) {
      sheetRef.current?.hide();
    }
  }, [isOpen, layoutKey]);

  function handleClose() {
    isShownRef.current = false;
    onClose();
  }

  return (
    <ActionSheet
      key={layoutKey}
      ref={sheetRef}
      onClose={handleClose}
      gestureEnabled
      closeAnimationConfig={isMotionReduced ? { duration: 1 } : undefined}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {title ? (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
