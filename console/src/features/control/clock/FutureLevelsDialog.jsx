import { getLevelsVersion, levelsSchema } from '@feltnight/domain/clock';
import { useClockLevel, useRequest } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Modal, Text } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  requestDiscardConfirmation,
  showSuccess,
} from '../../../components/index.js';
import { LevelsEditor } from '../../structures/components/LevelsEditor.jsx';
import { SHEET_Z_INDEX } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';

// The command checks the rules of the whole structure, which includes the levels already played.
const formSchema = object({ levels: array(levelsSchema.innerType) });

/** Edits the levels after the one that is on the clock when the dialog mounts. */
export function FutureLevelsDialog({ onClose }) {
  const { tournament, isConnected, submitCommand } = useControl();
  const clock = useClockLevel(tournament);
  const request = useRequest(submitCommand);
  const version = getLevelsVersion(tournament);
  const [expectedClock, setExpectedClock] = useState(clock);
  const [expectedVersion, setExpectedVersion] = useState(version);
  const readFormValues = () => ({ levels: tournament.levels.slice(clock.levelIndex + 1) });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: readFormValues(),
  });
  const { isDirty } = formState;
  const hasLevelChanged = clock.levelIndex !== expectedClock.levelIndex;
  const isOutdated = (hasLevelChanged || version !== expectedVersion) && !request.isPending;

  function reloadLevels() {
    setExpectedClock(clock);
    setExpectedVersion(version);
    reset(readFormValues());
  }

  async function saveLevels({ levels }) {
    const expectedLevelIndex = expectedClock.levelIndex;
    const command = { type: 'updateFutureLevels', expectedLevelIndex, expectedVersion, levels };
    const { isSuccess } = await request.execute(command);
    if (!isSuccess) return;
    showSuccess('Later levels changed.');
    onClose();
  }

  async function requestClose() {
    const isConfirmed =
      !isDirty ||
      (await requestDiscardConfirmation({
        title: 'Close without saving?',
        message: 'Your changes to the later levels will be lost.',
      }));
    if (isConfirmed) onClose();
  }

  return (
    <Modal
      opened
      onClose={requestClose}
      closeOnEscape={!isDirty}
      title="Edit later levels"
      size={860}
      zIndex={SHEET_Z_INDEX}
    >
      <form noValidate onSubmit={handleSubmit(saveLevels)}>
        <Text size="sm" c="dimmed" mb="sm">
          This changes {tournament.title} only. The club&apos;s blind structure stays as it is.
          Times count from the end of the current level.
        </Text>
        <LevelsEditor
          control={control}
          name="levels"
          firstLevelNumber={expectedClock.levelNumber + 1}
          precedingLevel={tournament.levels.findLast(
            ({ isBreak }, index) => !isBreak && index <= expectedClock.levelIndex,
          )}
        />
        {isOutdated && (
          <Banner
            tone="warning"
            mt="sm"
            action={
              <Button variant="default" onClick={reloadLevels}>
                Reload levels
              </Button>
            }
          >
            {hasLevelChanged
              ? 'The clock has moved to another level'
              : 'Another organiser has changed the levels'}
            , so this list can&apos;t be saved.
          </Banner>
        )}
        {!isOutdated && <ErrorBanner error={request.error} mt="sm" />}
        <DialogActions onCancel={requestClose}>
          <Button type="submit" disabled={!isConnected || isOutdated} loading={request.isPending}>
            Save levels
          </Button>
        </DialogActions>
      </form>
    </Modal>
  );
}
