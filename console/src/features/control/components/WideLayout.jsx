import { ClockPanel } from '../clock/ClockPanel.jsx';
import { PlayersPanel } from '../players/PlayersPanel.jsx';
import { SeatingPanel } from '../seating/SeatingPanel.jsx';
import { SuggestionPanel } from '../seating/SeatSuggestion.jsx';
import { ControlHeader } from './ControlHeader.jsx';
import classes from './ControlLayout.module.css';
import { DeferredControl } from './DeferredControl.jsx';
import { EntrantStats } from './EntrantStats.jsx';
import { FinishButton } from './FinishButton.jsx';
import { LatestEventsPanel } from './LatestEventsPanel.jsx';
import { AddOnPrompt, WinnerPrompt } from './Prompts.jsx';
import { ShortcutsButton } from './ShortcutsButton.jsx';

export function WideLayout() {
  return (
    <>
      <ControlHeader>
        <FinishButton />
        <ShortcutsButton />
      </ControlHeader>
      <ClockPanel />
      <div className={classes.columns}>
        <EntrantStats />
        <div className={classes.prompts}>
          <WinnerPrompt />
          <AddOnPrompt />
          <DeferredControl>
            <SuggestionPanel />
          </DeferredControl>
        </div>
        <PlayersPanel className={classes.side} />
        <div className={classes.main}>
          <DeferredControl>
            <SeatingPanel />
            <LatestEventsPanel flex={1} />
          </DeferredControl>
        </div>
      </div>
    </>
  );
}
