import { findEntrant } from '@feltnight/domain/tournament';
import { useCallback, useState } from 'react';
import { useControl } from '../hooks/controlContext.js';
import { DialogContext } from '../hooks/dialogContext.js';
import { AddOnSheet } from '../players/AddOnSheet.jsx';
import { AdjustmentSheet } from '../players/AdjustmentSheet.jsx';
import { CreditSheet } from '../players/CreditSheet.jsx';
import { FinishSheet } from '../players/FinishSheet.jsx';
import { LateEntrySheet } from '../players/LateEntrySheet.jsx';
import { PlayerSheet } from '../players/PlayerSheet.jsx';
import { SuggestionSheet } from '../seating/SeatSuggestion.jsx';

const DIALOGS = {
  player: PlayerSheet,
  credit: CreditSheet,
  adjustments: AdjustmentSheet,
  lateEntry: LateEntrySheet,
  addOns: AddOnSheet,
  suggestion: SuggestionSheet,
  finish: FinishSheet,
};

function OpenDialog({ name, playerId, onClose }) {
  const { registrations } = useControl();
  const Dialog = DIALOGS[name];
  const player = findEntrant(registrations, playerId);
  // Another organiser may remove the player while the dialog is open.
  if (playerId && !player) return null;
  return <Dialog player={player} onClose={onClose} />;
}

/** Shows one dialog at a time. It holds that state, so opening one renders none of `children`. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const openDialog = useCallback((name, playerId) => setDialog({ name, playerId }), []);
  return (
    <DialogContext.Provider value={openDialog}>
      {children}
      {dialog && <OpenDialog key={dialog.playerId} {...dialog} onClose={() => setDialog(null)} />}
    </DialogContext.Provider>
  );
}
