import { Drawer, Modal } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import classes from './Sheet.module.css';

// Below the confirmations that a sheet opens, which Mantine puts at 200.
export const SHEET_Z_INDEX = 190;
const CLOCK_BAR_HEIGHT = 80;

// Mantine returns the focus only when `opened` turns false, and a sheet unmounts instead.
function useFocusReturn() {
  const [opener] = useState(document.activeElement);
  useEffect(() => () => opener.focus({ preventScroll: true }), [opener]);
}

/**
 * An open dialog: a bottom drawer in the compact layout, and a centred modal otherwise.
 * `hasInput` puts it at the top, clear of the on-screen keyboard. `actions` precede Close.
 * With `hasChanges`, only its buttons close it, so a stray tap loses nothing.
 */
export function Sheet({ title, actions, hasInput, hasChanges, onClose, children }) {
  useFocusReturn();
  const isCompact = useIsCompact();
  const isDrawer = isCompact && !hasInput;
  const Dialog = isDrawer ? Drawer : Modal;
  const placement = isDrawer
    ? { position: 'bottom', classNames: { content: classes.drawer, inner: classes.inner } }
    : { centered: !hasInput, yOffset: CLOCK_BAR_HEIGHT, radius: 'lg' };
  return (
    <Dialog.Root
      opened
      onClose={onClose}
      closeOnClickOutside={!hasChanges && !hasInput}
      closeOnEscape={!hasChanges}
      zIndex={SHEET_Z_INDEX}
      // The compact layout does not scroll, and a lock would lay out every tile again.
      lockScroll={!isCompact}
      padding="lg"
      {...placement}
    >
      <Dialog.Overlay />
      <Dialog.Content>
        <Dialog.Header component="div" className={classes.header}>
          <Dialog.Title className={classes.title}>{title}</Dialog.Title>
          {actions}
          <Dialog.CloseButton size={44} iconSize={20} radius="xl" ml={0} />
        </Dialog.Header>
        <Dialog.Body>{children}</Dialog.Body>
      </Dialog.Content>
    </Dialog.Root>
  );
}
