import { joinDisplayNames } from '@feltnight/domain/common';
import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useController } from 'react-hook-form';
import { EliminatorPicker } from './EliminatorPicker.jsx';
import classes from './ResultForm.module.css';

/** Shows and edits who among `order` knocked out `player`. */
export function EliminatorCell({ control, player, order }) {
  const { field } = useController({ control, name: `entries.${player.playerId}.eliminatorIds` });
  const [isOpen, dialog] = useDisclosure();
  const eliminators = order.filter(({ playerId }) => field.value.includes(playerId));
  const names = joinDisplayNames(eliminators) || 'Nobody';
  return (
    <>
      <button
        type="button"
        className={`plain-button ${classes.cell}`}
        aria-label={`${player.displayName} was knocked out by: ${names}`}
        aria-haspopup="dialog"
        onClick={dialog.open}
      >
        <span className={classes.cellLabel}>Out to</span>
        <span className={classes.cellValue}>{names}</span>
      </button>
      {isOpen && (
        <Modal opened onClose={dialog.close} title={`Who knocked out ${player.displayName}?`}>
          <EliminatorPicker
            opponents={order.filter((other) => other !== player)}
            value={field.value}
            onChange={field.onChange}
          />
          <Button fullWidth mt="md" onClick={dialog.close}>
            Done
          </Button>
        </Modal>
      )}
    </>
  );
}
