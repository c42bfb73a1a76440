import { NO_LEAGUE_FILTER } from '@feltnight/domain/overview';
import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { listLeagueOptions } from '../../../components/index.js';

export const EMPTY_FILTERS = { leagueId: '', fromDate: '', toDate: '' };

export function FigureFilters({ filters, leagues, onChange }) {
  const { fromDate, toDate } = filters;
  const getInputProps = (name) => ({
    value: filters[name],
    onChange: (event) => onChange({ ...filters, [name]: event.currentTarget.value }),
  });

  return (
    <Group gap="xs" align="flex-end" w={{ base: '100%', sm: 'auto' }}>
      {leagues.length > 0 && (
        <NativeSelect
          {...getInputProps('leagueId')}
          label="League"
          w={{ base: '100%', sm: 200 }}
          data={[
            ...listLeagueOptions(leagues, 'All tournaments'),
            { value: NO_LEAGUE_FILTER, label: 'No league' },
          ]}
        />
      )}
      <TextInput
        {...getInputProps('fromDate')}
        label="From"
        type="date"
        max={toDate}
        flex={1}
        miw={160}
      />
      <TextInput
        {...getInputProps('toDate')}
        label="To"
        type="date"
        min={fromDate}
        flex={1}
        miw={160}
      />
      {Object.values(filters).some(Boolean) && (
        <Button variant="subtle" onClick={() => onChange(EMPTY_FILTERS)}>
          Clear
        </Button>
      )}
    </Group>
  );
}
