import { mdiArrowRight } from '@mdi/js';
import { Icon, PokerChip } from '../../../components/index.js';
import classes from './ClockView.module.css';

function Chips({ label, chips, className }) {
  return (
    <div role="group" aria-label={label} className={className}>
      {chips.map((chip) => (
        <PokerChip key={chip.value} chip={chip} size="1em" />
      ))}
    </div>
  );
}

/** Takes the result of `resolveChips`. Renders nothing for a club without a chip set. */
export function ChipRow({ chipsInPlay, leavingChips }) {
  if (chipsInPlay.length === 0) return null;
  const chipCount = chipsInPlay.length + leavingChips.length;
  return (
    <div className={classes.chips} style={{ '--chip-count': chipCount }}>
      {leavingChips.length > 0 && (
        <>
          <Chips label="Chips leaving" chips={leavingChips} className={classes.leaving} />
          <Icon path={mdiArrowRight} size="0.4em" color="textSecondary" />
        </>
      )}
      <Chips label="Chips in play" chips={chipsInPlay} />
    </div>
  );
}
