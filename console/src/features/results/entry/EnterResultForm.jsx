import { formatCount } from '@feltnight/domain/common';
import { findLeagueIdForDate } from '@feltnight/domain/planning';
import { useIsOnline } from '@feltnight/state';
import { Button, Grid, Stack, Text } from '@mantine/core';
import { Link, useNavigate } from 'react-router';
import { Banner, FormActions, Panel, showSuccess } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import { DetailFields } from './DetailFields.jsx';
import { OrderPicker } from './OrderPicker.jsx';
import { ResultRows } from './ResultRows.jsx';
import { useResultForm } from './useResultForm.js';

/** Enters the results of `tournament`, which the server creates when `isNewTournament`. */
export function EnterResultForm({ isNewTournament, candidates, backPath, ...formOptions }) {
  const { tournament, leagues } = formOptions;
  const navigate = useNavigate();
  const isOnline = useIsOnline();
  const request = useCommandRequest(tournament, 'Result entered by hand');
  const resultForm = useResultForm(formOptions);
  const { form, order, orderError } = resultForm;

  // The league follows the date, unless the organiser or the tournament's plan has chosen it.
  function selectLeague(date) {
    if (!isNewTournament || form.getFieldState('leagueId').isTouched) return;
    form.setValue('leagueId', findLeagueIdForDate(leagues, date) ?? '');
  }

  async function saveResult(values) {
    const command = { ...resultForm.buildCommand(values), isNewTournament };
    const { isSuccess } = await request.execute(command);
    if (!isSuccess) return;
    showSuccess('Result saved. Standings and stats follow.');
    resultForm.allowNavigation();
    navigate(buildClubPath(tournament.clubId, 'tournaments', tournament.id, 'results'), {
      replace: true,
    });
  }

  return (
    <form noValidate aria-label="Enter a result" onSubmit={form.handleSubmit(saveResult)}>
      <Stack>
        <DetailFields resultForm={resultForm} leagues={leagues} onDateChange={selectLeague} />
        <Grid>
          <Grid.Col span={{ base: 12, lg: 5 }}>
            <OrderPicker resultForm={resultForm} candidates={candidates} />
          </Grid.Col>
          <Grid.Col span={{ base: 12, lg: 7 }}>
            <Panel title="Finishing order" pb="xs">
              <ResultRows resultForm={resultForm} />
              {order.length === 0 && (
                <Text c="dimmed" pb="sm">
                  The names that you tap are listed here with their points. You can then mark ties
                  and rebuys.
                </Text>
              )}
            </Panel>
          </Grid.Col>
        </Grid>
      </Stack>
      <FormActions error={request.error}>
        {orderError && (
          <Banner tone="danger" w="100%">
            {orderError}
          </Banner>
        )}
        <Button component={Link} to={backPath} variant="default">
          Cancel
        </Button>
        <Button type="submit" disabled={!isOnline} loading={request.isPending}>
          {order.length === 0 ? 'Save result' : `Save with ${formatCount(order.length, 'player')}`}
        </Button>
      </FormActions>
    </form>
  );
}
