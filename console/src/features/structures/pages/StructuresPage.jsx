import { DELETE_BLIND_STRUCTURE } from '@feltnight/api/operations';
import { BLIND_STRUCTURES_QUERY } from '@feltnight/api/queries';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { useQuery } from '@feltnight/state';
import { Button, SimpleGrid, Text, Title } from '@mantine/core';
import { mdiAutoFix, mdiContentCopy, mdiDelete, mdiPencil, mdiPlus, mdiTimer } from '@mdi/js';
import { Link } from 'react-router';
import {
  ActionMenu,
  ActionMenuItem,
  EmptyState,
  Icon,
  PageHeader,
  QueryState,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { buildClubPath, useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { ChipSetPanel } from '../components/ChipSetPanel.jsx';
import { StructureCard } from '../components/StructureCard.jsx';
import { sortStructures } from '../sortStructures.js';

const GRID_PROPS = { cols: { base: 1, xs: 2, lg: 3 }, spacing: 'sm' };

function SavedStructureCard({ structure }) {
  const deleteRequest = useClubOperation(DELETE_BLIND_STRUCTURE);

  async function deleteStructure() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${structure.name}?`,
      message: 'Tournaments that use it keep their own copy of its levels.',
      confirmLabel: 'Delete structure',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await deleteRequest.execute({ structureId: structure.id });
    showOutcome(outcome, `${structure.name} deleted.`);
  }

  return (
    <StructureCard structure={structure} titleOrder={2}>
      <Button
        component={Link}
        to={structure.id}
        variant="default"
        flex={1}
        leftSection={<Icon path={mdiPencil} />}
      >
        Edit
      </Button>
      <ActionMenu label={`More actions for ${structure.name}`} isLoading={deleteRequest.isPending}>
        <ActionMenuItem component={Link} to={`new?copy=${structure.id}`} icon={mdiContentCopy}>
          Duplicate
        </ActionMenuItem>
        <ActionMenuItem icon={mdiDelete} isDestructive onClick={deleteStructure}>
          Delete
        </ActionMenuItem>
      </ActionMenu>
    </StructureCard>
  );
}

/** Offers the presets that the club has deleted or renamed. */
function PresetSection({ structures }) {
  const presets = STRUCTURE_PRESETS.filter(
    (preset) => !structures.some(({ name }) => name === preset.name),
  );
  if (presets.length === 0) return null;
  return (
    <>
      <Title order={2} mt="xl">
        Presets
      </Title>
      <Text size="sm" c="dimmed" mb="sm">
        Take one as it is, or change it to suit your chips.
      </Text>
      <SimpleGrid {...GRID_PROPS}>
        {presets.map((preset) => (
          <StructureCard key={preset.name} structure={preset} titleOrder={3}>
            <Button
              component={Link}
              to={`new?${new URLSearchParams({ preset: preset.name })}`}
              variant="light"
              flex={1}
            >
              Use this preset
            </Button>
          </StructureCard>
        ))}
      </SimpleGrid>
    </>
  );
}

export function StructuresPage() {
  const clubId = useClub().id;
  const newPath = buildClubPath(clubId, 'structures', 'new');
  const query = useQuery(BLIND_STRUCTURES_QUERY, { clubId });

  return (
    <>
      <PageHeader title="Blind structures">
        <Button
          component={Link}
          to={`${newPath}?generate`}
          variant="default"
          leftSection={<Icon path={mdiAutoFix} />}
        >
          Generate
        </Button>
        <Button component={Link} to={newPath} leftSection={<Icon path={mdiPlus} />}>
          New structure
        </Button>
      </PageHeader>
      <QueryState query={query} skeletonHeights={[[230, 230, 230]]}>
        {(structures) => (
          <>
            {structures.length === 0 && (
              <EmptyState
                icon={mdiTimer}
                title="No blind structures yet"
                message="Start from a preset below, or generate one from your chips and the time you have."
              />
            )}
            <SimpleGrid {...GRID_PROPS}>
              {sortStructures(structures).map((structure) => (
                <SavedStructureCard key={structure.id} structure={structure} />
              ))}
            </SimpleGrid>
            <ChipSetPanel />
            <PresetSection structures={structures} />
          </>
        )}
      </QueryState>
    </>
  );
}
