import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { formatRunningTime } from '@feltnight/domain/structures';
import { mdiClose, mdiCoffeeOutline, mdiDragVertical, mdiPlus } from '@mdi/js';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Icon, useNumberInput } from '../../../components/index.js';
import classes from './LevelsEditor.module.css';

// Native inputs and buttons keep 100 rows responsive; Mantine's take seconds to mount.
function LevelInput({
  control,
  name,
  rules,
  label,
  rowLabel,
  errorId,
  className,
  isText,
  ...props
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const numberProps = useNumberInput(field);
  return (
    <div className={className}>
      <span aria-hidden className={classes.fieldLabel}>
        {label}
      </span>
      <input
        {...field}
        value={field.value ?? ''}
        {...(!isText && numberProps)}
        className={classes.input}
        autoComplete="off"
        aria-label={`${rowLabel} ${label.toLowerCase()}`}
        aria-invalid={fieldState.invalid}
        aria-describedby={fieldState.invalid ? errorId : undefined}
        {...props}
      />
    </div>
  );
}

function RowButton({ label, icon, ...props }) {
  return (
    <button type="button" className={classes.button} aria-label={label} title={label} {...props}>
      <Icon path={icon} />
    </button>
  );
}

/** `onInsert(index, isBreak)` inserts a row at `index`. `errorMessage` covers the row's fields. */
export const LevelRow = memo(function LevelRow({
  control,
  name,
  id,
  index,
  label,
  isBreak,
  startMin,
  errorMessage,
  warningMessage,
  canInsert,
  onInsert,
  onRemove,
}) {
  const sortable = useSortable({ id, data: { label } });
  const errorId = `${id}-error`;
  const getInputProps = (fieldName) => ({
    control,
    name: `${name}.${index}.${fieldName}`,
    rowLabel: label,
    errorId,
  });

  return (
    <li
      ref={sortable.setNodeRef}
      className={classes.row}
      style={{
        transform: CSS.Translate.toString(sortable.transform),
        transition: sortable.transition,
      }}
      data-break={isBreak || undefined}
      data-dragging={sortable.isDragging || undefined}
    >
      <RowButton
        ref={sortable.setActivatorNodeRef}
        label={`Move ${label}`}
        icon={mdiDragVertical}
        className={`${classes.button} ${classes.handle}`}
        {...sortable.attributes}
        {...sortable.listeners}
      />
      <div className={classes.name}>
        {label}
        <span className={classes.startTime}>at {formatRunningTime(startMin)}</span>
      </div>
      <LevelInput {...getInputProps('durationMin')} label="Minutes" />
      {isBreak ? (
        <LevelInput
          {...getInputProps('note')}
          label="Note"
          className={classes.note}
          isText
          placeholder="Add a note for the players"
        />
      ) : (
        <>
          <LevelInput
            {...getInputProps('smallBlind')}
            label="Small blind"
            rules={{ deps: [`${name}.${index}.bigBlind`] }}
          />
          <LevelInput {...getInputProps('bigBlind')} label="Big blind" />
          <LevelInput {...getInputProps('ante')} label="Ante" />
        </>
      )}
      <div className={classes.actions}>
        <RowButton
          label={`Insert a level after ${label}`}
          icon={mdiPlus}
          disabled={!canInsert}
          onClick={() => onInsert(index + 1, false)}
        />
        <RowButton
          label={`Insert a break after ${label}`}
          icon={mdiCoffeeOutline}
          disabled={!canInsert}
          onClick={() => onInsert(index + 1, true)}
        />
        <RowButton label={`Remove ${label}`} icon={mdiClose} onClick={() => onRemove(index)} />
      </div>
      {errorMessage && (
        <p id={errorId} role="alert" className={classes.message}>
          {errorMessage}
        </p>
      )}
      {warningMessage && !errorMessage && (
        <p role="status" className={classes.message} data-warning>
          {warningMessage}
        </p>
      )}
    </li>
  );
});
