import { mdiArrowDown, mdiArrowUp, mdiClose } from '@mdi/js';
import { get, useController, useFormState } from 'react-hook-form';
import { Icon, PlayerLabel, useNumberInput } from '../../../components/index.js';
import { Rank } from '../components/Rank.jsx';
import classes from './ResultForm.module.css';
import { TieButton } from './TieButton.jsx';

// `aria-disabled` keeps the keyboard focus on a button whose row has just reached an end.
function RowButton({ label, icon, className = '', onClick }) {
  return (
    <button
      type="button"
      className={`plain-button ${classes.rowButton} ${className}`}
      aria-label={label}
      aria-disabled={!onClick}
      title={label}
      onClick={onClick}
    >
      <Icon path={icon} />
    </button>
  );
}

function NumberCell({ control, player, placeholder, column: { name, label, ...numberOptions } }) {
  const { field, fieldState } = useController({
    control,
    name: `entries.${player.playerId}.${name}`,
  });
  const inputProps = useNumberInput({ ...field, ...numberOptions });
  return (
    <label className={classes.cell}>
      <span className={classes.cellLabel}>{label}</span>
      <input
        ref={field.ref}
        className={classes.cellValue}
        aria-label={`${label} of ${player.displayName}`}
        placeholder={placeholder}
        aria-invalid={fieldState.invalid}
        onFocus={(event) => event.currentTarget.select()}
        {...inputProps}
      />
    </label>
  );
}

function RowErrors({ control, playerId }) {
  const name = `entries.${playerId}`;
  const errors = get(useFormState({ control, name }).errors, name);
  return Object.entries(errors ?? {}).map(([field, { message }]) => (
    <div key={field} role="alert" className={classes.error}>
      {message}
    </div>
  ));
}

/**
 * One player of a finishing order, with a number field for each of `columns` and then `children`.
 * `onMoveUp` and `onMoveDown` are undefined at the ends of the order.
 */
export function ResultRow({
  control,
  player,
  previousPlayer,
  position,
  detail,
  columns,
  placeholders,
  onMoveUp,
  onMoveDown,
  onToggleTie,
  onRemove,
  children,
}) {
  const { playerId, displayName, isTied } = player;
  return (
    <li className={classes.row} data-tied={isTied || undefined}>
      <div className={classes.player}>
        <Rank rank={position} />
        <PlayerLabel displayName={displayName} detail={detail} />
      </div>
      <div className={classes.orderButtons}>
        <TieButton player={player} previousPlayer={previousPlayer} onToggle={onToggleTie} />
        <RowButton label={`Move ${displayName} up`} icon={mdiArrowUp} onClick={onMoveUp} />
        <RowButton label={`Move ${displayName} down`} icon={mdiArrowDown} onClick={onMoveDown} />
      </div>
      <div className={classes.counts}>
        {columns.map((column) => (
          <NumberCell
            key={column.name}
            control={control}
            player={player}
            column={column}
            placeholder={placeholders[column.name]}
          />
        ))}
        {children}
        <RowButton
          label={`Remove ${displayName}`}
          icon={mdiClose}
          className={classes.removeButton}
          onClick={onRemove}
        />
      </div>
      <RowErrors control={control} playerId={playerId} />
    </li>
  );
}
