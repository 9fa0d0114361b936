import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before a gesture or a button leaves a screen with unsaved edits. Returns a function that
 * disables the guard: call it after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
