import { useCallback } from 'react';
import { useSheetHost } from '../../../context/SheetHostContext';
import { Button } from '../Button';
import { Column } from '../Stack';
import { Text } from '../Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that resolves to true when the user confirms. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const showSheet = useSheetHost();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
      const choiceIndex = await showSheet({
        title,
        renderContent: selectChoice => (
          <Column gap="xl">
            <Text color="textMuted">{message}</Text>
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => selectChoice(0)}
              />
              <Button label={cancelLabel} variant="secondary" onPress={() => selectChoice(null)} />
            </Column>
          </Column>
        ),
      });
      return choiceIndex !== null;
    },
    [showSheet],
  );
}
