import { describePointsSystem, selectPointsSystem } from '@feltnight/domain/points';
import { describeSeasonRules } from '@feltnight/domain/standings';
import { List, Text } from '@mantine/core';
import { Panel } from '../../components/index.js';
import { useClub } from '../../navigation/clubContext.js';

/** Today's rules of `league`, or the club's when it is null. */
export function PointsRulesPanel({ league }) {
  const { name, description, rules } = describePointsSystem(selectPointsSystem(useClub(), league));
  const seasonRules = league ? describeSeasonRules(league).map((rule) => `${rule}.`) : [];
  return (
    <Panel title="How points are earned" description={name}>
      <Text size="sm" mb="xs">
        {description}
      </Text>
      <List size="sm" c="dimmed" spacing={4}>
        {[...rules, ...seasonRules].map((rule) => (
          <List.Item key={rule}>{rule}</List.Item>
        ))}
      </List>
    </Panel>
  );
}
