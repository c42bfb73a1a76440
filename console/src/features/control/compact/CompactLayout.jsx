import { ActionIcon, Tabs, Text, VisuallyHidden } from '@mantine/core';
import { mdiAccountPlus } from '@mdi/js';
import { useState } from 'react';
import { Icon, Panel } from '../../../components/index.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { BlindSummary } from '../clock/ClockPanel.jsx';
import { ClockAdjustments } from '../clock/ClockControls.jsx';
import { EntryWindows } from '../clock/EntryWindows.jsx';
import { CompactConnectionBanner } from '../components/ConnectionBanner.jsx';
import { TitleBar } from '../components/ControlHeader.jsx';
import { EntrantStats } from '../components/EntrantStats.jsx';
import { FinishButton } from '../components/FinishButton.jsx';
import { FullLog } from '../components/LatestEventsPanel.jsx';
import { AddOnPrompt, WinnerPrompt } from '../components/Prompts.jsx';
import { UndoButton } from '../components/UndoButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';
import { AddOnButton } from '../players/AddOnSheet.jsx';
import { SeatingPanel } from '../seating/SeatingPanel.jsx';
import { SuggestionPrompt } from '../seating/SeatSuggestion.jsx';
import { ClockBar } from './ClockBar.jsx';
import classes from './Compact.module.css';
import { PlayerGrid } from './PlayerGrid.jsx';

function PlayersTab() {
  return (
    <>
      <EntryWindows />
      <PlayerGrid />
    </>
  );
}

function ClockTab() {
  return (
    <>
      <TitleBar>
        <AddOnButton />
        <FinishButton />
      </TitleBar>
      <Panel aria-label="Blinds">
        <BlindSummary />
        <ClockAdjustments mt="sm" />
      </Panel>
      <EntrantStats />
    </>
  );
}

function LogTab() {
  return (
    <Panel aria-label="Log" py="xs">
      <FullLog />
    </Panel>
  );
}

const TABS = { Players: PlayersTab, Tables: SeatingPanel, Clock: ClockTab, Log: LogTab };

function Footer() {
  const openDialog = useOpenDialog();
  return (
    <div className={classes.footer}>
      <CompactConnectionBanner />
      <WinnerPrompt />
      <AddOnPrompt />
      <SuggestionPrompt />
      <div className={classes.footerActions}>
        <UndoButton
          fallback={
            <Text size="sm" c="dimmed" my="auto">
              Tap a name to record a knockout.
            </Text>
          }
        />
        <ActionIcon aria-label="Add a late entry" onClick={() => openDialog('lateEntry')}>
          <Icon path={mdiAccountPlus} size={20} />
        </ActionIcon>
      </div>
    </div>
  );
}

/** Fills the viewport. Only the open tab scrolls, so the clock, Pause and Undo stay in view. */
export function CompactLayout() {
  const { title } = useControl().tournament;
  const [tabName, setTabName] = useState('Players');
  const Tab = TABS[tabName];
  usePageTitle(title);
  return (
    <div className={classes.view} data-covers-viewport>
      {Tab !== ClockTab && <VisuallyHidden component="h1">{title}</VisuallyHidden>}
      <ClockBar />
      <Tabs variant="pills" className={classes.tabs} value={tabName} onChange={setTabName}>
        <Tabs.List className={classes.tabList}>
          {Object.keys(TABS).map((name) => (
            <Tabs.Tab key={name} value={name}>
              {name}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel key={tabName} value={tabName} className={classes.tabPanel} tabIndex={0}>
          <Tab />
        </Tabs.Panel>
      </Tabs>
      <Footer />
    </div>
  );
}
