import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SheetHost } from '../components/common/overlays/SheetHost';
import { ToastView } from '../components/common/overlays/ToastView';
import { useTheme } from '../styles/theme';
import { RootStack } from './rootStack';

interface NavigationShellProps {
  /** Screens and groups of RootStack. */
  children: ReactNode;
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <SheetHost>
      {children}
      <ToastView />
    </SheetHost>
  );
}

/** A themed stack whose screens draw their own headers and can show sheets and toasts. */
export function NavigationShell({ children }: NavigationShellProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={theme}>
      <RootStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {children}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
