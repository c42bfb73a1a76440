import { BLIND_STRUCTURES_QUERY } from '@feltnight/api/queries';
import { LIMITS } from '@feltnight/domain/common';
import { STRUCTURE_PRESETS, suggestNextLevel } from '@feltnight/domain/structures';
import { useQuery } from '@feltnight/state';
import { useLocation, useParams, useSearchParams } from 'react-router';
import { NotFoundState, QueryState } from '../../../components/index.js';
import { useConfirmedQuery } from '../../../hooks/useConfirmedQuery.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { StructureForm } from '../components/StructureForm.jsx';

const COPY_SUFFIX = ' (copy)';

function buildNewValues(structures, searchParams) {
  const original = structures.find(({ id }) => id === searchParams.get('copy'));
  if (original) {
    const name = original.name.slice(0, LIMITS.maxTitleLength - COPY_SUFFIX.length) + COPY_SUFFIX;
    return { name, levels: original.levels };
  }
  const preset = STRUCTURE_PRESETS.find(({ name }) => name === searchParams.get('preset'));
  return { name: preset?.name ?? '', levels: preset?.levels ?? [suggestNextLevel([])] };
}

/** Serves `structures/:structureId` and `structures/new[?copy=id|?preset=name|?generate]`. */
export function StructureFormPage() {
  const clubId = useClub().id;
  const { structureId } = useParams();
  const { pathname } = useLocation();
  const [searchParams] = useSearchParams();
  const query = useConfirmedQuery(useQuery(BLIND_STRUCTURES_QUERY, { clubId }));

  function renderForm(structures) {
    const structure = structures.find(({ id }) => id === structureId);
    if (structureId && !structure) {
      const listPath = buildClubPath(clubId, 'structures');
      return <NotFoundState subject="Blind structure" listPath={listPath} />;
    }
    const { name, levels } = structure ?? buildNewValues(structures, searchParams);
    return (
      <StructureForm
        key={pathname}
        existingId={structureId}
        values={{ name, levels }}
        isGeneratorInitiallyOpen={searchParams.has('generate')}
      />
    );
  }

  return (
    <QueryState query={query} skeletonHeights={[44, [580, 320]]}>
      {renderForm}
    </QueryState>
  );
}
