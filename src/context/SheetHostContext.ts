import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface SheetRequest {
  title?: string;
  renderContent(selectChoice: (choiceIndex: number | null) => void): ReactNode;
}

/** Resolves after the sheet has closed: to the selected index, or to null when it was dismissed. */
type ShowSheet = (request: SheetRequest) => Promise<number | null>;

export const SheetHostContext = createContext<ShowSheet | null>(null);

export function useSheetHost(): ShowSheet {
  return useRequiredContext(SheetHostContext, 'SheetHostContext');
}
