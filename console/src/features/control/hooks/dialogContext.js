import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns the stable `openDialog(name, playerId)`. `name` is a key of DialogProvider's DIALOGS. */
export function useOpenDialog() {
  return useContext(DialogContext);
}
