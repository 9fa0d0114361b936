import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { SheetHostContext, type SheetRequest } from '../../../context/SheetHostContext';
import { Sheet } from './Sheet';

interface PendingResult {
  choiceIndex: number | null;
  resolve(choiceIndex: number | null): void;
}

/**
 * Shows the sheet that useConfirmation or useMenu requests. Each screen has its own host, because
 * iOS cannot present a sheet from a screen that a modal covers.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const pendingResultRef = useRef<PendingResult | null>(null);

  const showSheet = useCallback(async (nextRequest: SheetRequest) => {
    // A double tap requests the same sheet twice.
    if (pendingResultRef.current) {
      return null;
    }
    return new Promise<number | null>(resolve => {
      pendingResultRef.current = { choiceIndex: null, resolve };
      setRequest(nextRequest);
      setIsOpen(true);
    });
  }, []);

  function selectChoice(choiceIndex: number | null) {
    if (pendingResultRef.current) {
      pendingResultRef.current.choiceIndex = choiceIndex;
    }
    setIsOpen(false);
  }

  function handleClose() {
    const pendingResult = pendingResultRef.current;
    pendingResultRef.current = null;
    setIsOpen(false);
    setRequest(null);
    // iOS refuses to present a picker, a modal or another sheet until this one is unmounted.
    setTimeout(() => pendingResult?.resolve(pendingResult.choiceIndex), DISMISSAL_DELAY_MS);
  }

  return (
    <SheetHostContext.Provider value={showSheet}>
      {children}
      {request && (
        <Sheet isOpen={isOpen} onClose={handleClose} title={request.title}>
          {request.renderContent(selectChoice)}
        </Sheet>
      )}
    </SheetHostContext.Provider>
  );
}

const DISMISSAL_DELAY_MS = 50;
