import { PAIR_DISPLAY, UNPAIR_DISPLAY } from '@feltnight/api/operations';
import { TOURNAMENT_DISPLAYS_QUERY } from '@feltnight/api/queries';
import { formatDate } from '@feltnight/domain/common';
import { isPaired, PAIRED_DISPLAY_PATH, pairingFormSchema } from '@feltnight/domain/displays';
import { useQuery, useServerTime, useServices } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { mdiTelevision } from '@mdi/js';
import { useForm } from 'react-hook-form';
import {
  DialogActions,
  ErrorBanner,
  FormField,
  Icon,
  showOutcome,
  showSuccess,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';

function PairedDisplayRow({ display: { id, code, expiresAt } }) {
  const request = useClubOperation(UNPAIR_DISPLAY);
  const unpairDisplay = async () =>
    showOutcome(await request.execute({ displayId: id }), 'TV unpaired.');
  return (
    <Group component="li" gap="sm" wrap="nowrap">
      <Icon path={mdiTelevision} size={24} color="success" />
      <Stack gap={0} flex={1}>
        <Text fw={700}>TV {code}</Text>
        <Text size="sm" c="dimmed">
          Paired until {formatDate(expiresAt, 'weekdayTime')}
        </Text>
      </Stack>
      <Button
        variant="default"
        aria-label={`Unpair TV ${code}`}
        loading={request.isPending}
        onClick={unpairDisplay}
      >
        Unpair
      </Button>
    </Group>
  );
}

function PairedDisplays({ tournament: { id: tournamentId, clubId } }) {
  const { data = [], error } = useQuery(TOURNAMENT_DISPLAYS_QUERY, { clubId, tournamentId });
  const nowMs = useServerTime();
  const displays = data.filter((display) => isPaired(display, nowMs));
  if (displays.length === 0) return <ErrorBanner error={error} />;
  return (
    <Stack component="ul" aria-label="Paired TVs" gap="xs" m={0} p={0}>
      {displays.map((display) => (
        <PairedDisplayRow key={display.id} display={display} />
      ))}
    </Stack>
  );
}

/** Pairs a TV with `tournament` by the code on its screen, and lists the paired ones. */
export function PairDisplayDialog({ tournament, onClose }) {
  const { webUrl } = useServices();
  const request = useClubOperation(PAIR_DISPLAY);
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(pairingFormSchema),
  });

  async function pairDisplay({ code }) {
    const { isSuccess } = await request.execute({ tournamentId: tournament.id, code });
    if (!isSuccess) return;
    showSuccess('TV paired.');
    onClose();
  }

  return (
    <Modal opened onClose={onClose} title="Pair a TV">
      <form noValidate onSubmit={handleSubmit(pairDisplay)}>
        <Stack gap="md">
          <Text c="dimmed">
            On the TV’s browser, open{' '}
            <Text span fw={700} c="bright">
              {new URL(webUrl).host + PAIRED_DISPLAY_PATH}
            </Text>{' '}
            and enter its code here. For a day the TV can then show this tournament and its league
            table, and nothing else.
          </Text>
          <FormField
            control={control}
            name="code"
            label="Code on the TV"
            autoCapitalize="characters"
            autoComplete="off"
            spellCheck={false}
            data-autofocus
            styles={{
              input: { fontWeight: 700, letterSpacing: '0.2em', textTransform: 'uppercase' },
            }}
          />
          <ErrorBanner error={request.error} />
          <PairedDisplays tournament={tournament} />
        </Stack>
        <DialogActions cancelLabel="Close" onCancel={onClose}>
          <Button type="submit" loading={request.isPending}>
            Pair TV
          </Button>
        </DialogActions>
      </form>
    </Modal>
  );
}
