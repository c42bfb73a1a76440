import { formatPointsGain } from '@feltnight/domain/common';
import { adjustmentSchema } from '@feltnight/domain/tournament';
import { yupResolver } from '@hookform/resolvers/yup';
import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { mdiDelete } from '@mdi/js';
import { useForm } from 'react-hook-form';
import {
  DialogActions,
  ErrorBanner,
  FormField,
  Icon,
  NumberField,
} from '../../../components/index.js';
import classes from '../../../components/Rows.module.css';
import { getColor } from '../../../theme/theme.js';

function AdjustmentList({ adjustments, onRemove }) {
  return (
    <ul className="plain-list" aria-label="Adjustments">
      {adjustments.map(({ points, reason }, index) => (
        <li key={index} className={classes.row}>
          <Text fw={700} miw={56} c={getColor(points < 0 ? 'danger' : 'success')}>
            {formatPointsGain(points)}
          </Text>
          <Text flex={1} style={{ overflowWrap: 'anywhere' }}>
            {reason}
          </Text>
          <ActionIcon
            variant="subtle"
            aria-label={`Remove “${reason}”`}
            onClick={() => onRemove({ points, reason })}
          >
            <Icon path={mdiDelete} />
          </ActionIcon>
        </li>
      ))}
    </ul>
  );
}

/**
 * Lists `player`'s adjustments, and adds or removes one. `onCommand(command)` returns, or resolves
 * with, a truthy value when the command was accepted; `error` is the reason when it was not.
 */
export function AdjustmentForm({ player, error, onCommand, onClose }) {
  const { playerId, adjustments = [] } = player;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { points: '', reason: '' },
    resolver: yupResolver(adjustmentSchema),
  });

  async function addAdjustment(adjustment) {
    if (await onCommand({ type: 'adjustPoints', playerId, ...adjustment })) onClose();
  }

  return (
    <form noValidate onSubmit={handleSubmit(addAdjustment)}>
      <AdjustmentList
        adjustments={adjustments}
        onRemove={(fields) => onCommand({ type: 'removeAdjustment', playerId, ...fields })}
      />
      <Text size="sm" c="dimmed" mb="sm">
        A bonus such as 25, or a penalty such as −3. Players see it with its reason.
      </Text>
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <NumberField
          control={control}
          name="points"
          label="Points"
          maxDecimalCount={2}
          isSigned
          w={104}
          flex="none"
          data-autofocus
        />
        <FormField
          control={control}
          name="reason"
          label="Reason"
          placeholder="e.g. High hand"
          flex={1}
        />
      </Group>
      <ErrorBanner error={error} mt="sm" />
      <DialogActions onCancel={onClose}>
        <Button type="submit" loading={formState.isSubmitting}>
          Add adjustment
        </Button>
      </DialogActions>
    </form>
  );
}
