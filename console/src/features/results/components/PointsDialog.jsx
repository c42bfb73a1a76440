import { formatPoints } from '@feltnight/domain/common';
import { listResultPointsParts } from '@feltnight/domain/standings';
import { Modal, Text, Title } from '@mantine/core';
import classes from '../../../components/Rows.module.css';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import { AdjustmentForm } from '../entry/AdjustmentForm.jsx';

/** The parts of one `result`'s points in a finished `tournament`, and its adjustments. */
export function PointsDialog({ tournament, result, onClose }) {
  const { playerId, displayName, points, adjustments = [] } = result;
  const request = useCommandRequest(tournament, `${displayName}'s points adjusted`);
  const parts = listResultPointsParts(tournament, playerId);
  // The last parts are the adjustments, which the form lists.
  const scoredParts = parts.slice(0, parts.length - adjustments.length);
  return (
    <Modal
      opened
      onClose={onClose}
      title={`${displayName}: ${formatPoints(points)} points`}
      centered={false}
    >
      <ul className="plain-list" aria-label="Parts of the points">
        {scoredParts.map(({ label, value }) => (
          <li key={label} className={classes.row}>
            <Text flex={1}>{label}</Text>
            <Text fw={700} className="tabular">
              {value}
            </Text>
          </li>
        ))}
      </ul>
      <Title order={3} mt="md" mb={4}>
        Adjustments
      </Title>
      <AdjustmentForm
        player={result}
        error={request.error}
        onCommand={async (command) => (await request.execute(command)).isSuccess}
        onClose={onClose}
      />
    </Modal>
  );
}
