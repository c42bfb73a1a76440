import { parseAmount } from '@feltnight/domain/common';
import {
  buildImportPlan,
  matchImportedPlayers,
  selectNewTournaments,
  splitImportPlan,
} from '@feltnight/domain/imports';
import { useApi, useRequest } from '@feltnight/state';
import { useMemo, useState } from 'react';
import { useClub } from '../../navigation/clubContext.js';
import { finishImport, storeImportChunk } from './importRequests.js';

function createIdCache(api) {
  const idsByKey = new Map();
  return (key) => {
    if (!idsByKey.has(key)) idsByKey.set(key, api.generateId());
    return idsByKey.get(key);
  };
}

/** Holds the organiser's choices for `parsedTournaments`, and stores the resulting plan. */
export function useImportPlan({ sourceName, parsedTournaments, records }) {
  const api = useApi();
  const club = useClub();
  const [getNewId] = useState(() => createIdCache(api));
  const [chosenMatchIds, setChosenMatchIds] = useState(new Map());
  const [buyInText, setBuyInText] = useState('0');
  const [storedFraction, setStoredFraction] = useState(0);
  const buyInAmount = parseAmount(buyInText, club.currency);

  const newTournaments = useMemo(
    () => selectNewTournaments(parsedTournaments, records.finishedTournaments),
    [parsedTournaments, records],
  );
  const matches = useMemo(
    () =>
      matchImportedPlayers(newTournaments, records.clubPlayers).map((match) =>
        chosenMatchIds.has(match.fileId)
          ? { ...match, matchId: chosenMatchIds.get(match.fileId) }
          : match,
      ),
    [newTournaments, records, chosenMatchIds],
  );
  const plan = useMemo(
    () =>
      buildImportPlan(newTournaments, {
        ...records,
        matches,
        club,
        buyInAmount: buyInAmount ?? 0,
        getNewId,
      }),
    [newTournaments, records, matches, club, buyInAmount, getNewId],
  );

  const storeRequest = useRequest(async () => {
    const chunks = splitImportPlan(plan);
    const ids = { clubId: club.id, importId: getNewId('import') };
    for (const [chunkIndex, chunk] of chunks.entries()) {
      setStoredFraction(chunkIndex / chunks.length);
      await storeImportChunk(api, { ...ids, sourceName, ...chunk });
    }
    setStoredFraction(1);
    await finishImport(api, club.id);
  });

  return {
    plan,
    matches,
    chooseMatch: (fileId, matchId) =>
      setChosenMatchIds(new Map(chosenMatchIds).set(fileId, matchId)),
    skippedCount: parsedTournaments.length - newTournaments.length,
    needsBuyIn: newTournaments.some((tournament) => tournament.buyInAmount === null),
    buyIn: { text: buyInText, setText: setBuyInText, isValid: buyInAmount !== null },
    storeRequest,
    storedFraction,
  };
}
