import { createContext } from 'react';

/** The element that holds the app, as its first child, and the system's sheets over it. */
export const SheetHostContext = createContext<HTMLElement | null>(null);
