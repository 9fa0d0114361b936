import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RestartView } from '../components/common/RestartView';
import { useRuntime } from '../context/RuntimeContext';
import { UserScopeContext } from '../context/UserScopeContext';
import { NavigationShell } from './NavigationShell';
import { authScreens } from './screenGroups/authScreens';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactElement {
  const { scopeStore, synchronizeScope } = useRuntime();
  const { scope, error } = useStore(scopeStore);
  if (error) {
    return <RestartView onRestart={synchronizeScope} />;
  }
  if (!scope) {
    return <NavigationShell>{authScreens}</NavigationShell>;
  }
  return (
    <UserScopeContext.Provider key={scope.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <SignedInNavigator />
      </QueryClientProvider>
    </UserScopeContext.Provider>
  );
}
