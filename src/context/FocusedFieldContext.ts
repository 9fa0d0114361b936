import { createContext } from 'react';
import type { TextInput } from 'react-native';

export type FocusedField = Pick<TextInput, 'measureLayout'>;

/** Tells the enclosing scroll view which field has the focus. Null means that it has lost it. */
export const FocusedFieldContext = createContext<(field: FocusedField | null) => void>(() => {});
