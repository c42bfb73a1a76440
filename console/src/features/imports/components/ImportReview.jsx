import { formatCount } from '@feltnight/domain/common';
import { LAYOUT_MESSAGE } from '@feltnight/domain/imports';
import { convertMillisToZonedTime } from '@feltnight/domain/planning';
import { useServerTime } from '@feltnight/state';
import { Button, Fieldset, Progress, Stack, Text } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { Banner, FormActions, Panel, useUnsavedChangesGuard } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { useImportPlan } from '../useImportPlan.js';
import { useSheetReading } from '../useSheetReading.js';
import { ImportPreview } from './ImportPreview.jsx';
import { LayoutExamples } from './LayoutExamples.jsx';
import { Questions } from './Questions.jsx';
import { RowErrors } from './RowErrors.jsx';
import { SheetPanel } from './SheetPanel.jsx';

function UnreadablePanel() {
  return (
    <Panel title="No nightly results found">
      <Banner tone="danger" mb="sm">
        {LAYOUT_MESSAGE} Choose a file in one of these layouts, or set the columns below.
      </Banner>
      <LayoutExamples />
    </Panel>
  );
}

// Returns why nothing can be imported yet, or null.
function describeBlockingReason({ isReadable, questions, errors }, { plan, isValid }) {
  const openCount = questions.filter(({ answer }) => !answer).length;
  if (!isReadable) return 'Choose the columns for players and results';
  if (openCount > 0) return `${formatCount(openCount, 'question')} to answer`;
  if (errors.length > 0) return `${formatCount(errors.length, 'thing')} to fix`;
  if (plan.tournaments.length === 0) return 'Nothing new to import';
  return isValid
    ? null
    : (plan.duplicateMatchMessage ?? plan.formulaMessage ?? 'Check the marked fields');
}

/** Takes a file from the reading of its sheet, through its questions and preview, to the import. */
export function ImportReview({ sourceName, sheets, records, onCancel, onImported }) {
  const today = convertMillisToZonedTime(useServerTime(), useClub().timeZone).date;
  const reading = useSheetReading(sheets, today);
  const { parsed } = reading;
  const planning = useImportPlan(parsed.tournaments, { sourceName, records, today });
  const { isPending, error, execute } = planning.storeRequest;
  const tournamentCount = planning.plan.tournaments.length;
  const blockingReason = describeBlockingReason(parsed, planning);
  useUnsavedChangesGuard(isPending || Object.values(reading.answers).some(Boolean));

  // The review replaces the control that had the focus.
  const rootRef = useRef(null);
  useEffect(() => {
    rootRef.current.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, []);

  async function storePlan() {
    if ((await execute()).isSuccess) onImported(tournamentCount);
  }

  return (
    <section
      ref={rootRef}
      aria-label="Review of the import"
      tabIndex={-1}
      style={{ outline: 'none' }}
    >
      <Fieldset variant="unstyled" disabled={isPending || planning.isPartlyStored} miw={0} m={0}>
        <Stack>
          {!parsed.isReadable && reading.mapping.confidence === 0 && <UnreadablePanel />}
          <SheetPanel sourceName={sourceName} reading={reading} />
          <Questions reading={reading} today={today} />
          {parsed.errors.length > 0 && <RowErrors errors={parsed.errors} />}
          {parsed.tournaments.length > 0 && (
            <ImportPreview planning={planning} records={records} today={today} />
          )}
        </Stack>
      </Fieldset>
      <FormActions error={error}>
        {isPending && (
          <Progress
            aria-label="Import progress"
            value={Math.round(planning.storedFraction * 100)}
            size="lg"
            flex={1}
            animated
          />
        )}
        {blockingReason && (
          <Text role="status" size="sm" c="dimmed" mr="auto">
            {blockingReason}
          </Text>
        )}
        <Button variant="default" disabled={isPending} onClick={onCancel}>
          Cancel
        </Button>
        <Button loading={isPending} disabled={Boolean(blockingReason)} onClick={storePlan}>
          {tournamentCount > 0 ? `Import ${formatCount(tournamentCount, 'tournament')}` : 'Import'}
        </Button>
      </FormActions>
    </section>
  );
}
