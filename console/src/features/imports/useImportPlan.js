import { BUY_IN_LIMIT_MESSAGE, exceedsBuyInLimit, parseAmount } from '@feltnight/domain/common';
import {
  buildImportPlan,
  matchImportedPlayers,
  NEW_LEAGUE_ID,
  proposeSeasons,
  splitImportPlan,
} from '@feltnight/domain/imports';
import { leagueSchema } from '@feltnight/domain/planning';
import { useApi, useRequest } from '@feltnight/state';
import { useMemo, useState } from 'react';
import { useDocumentIds } from '../../hooks/useDocumentIds.js';
import { useClub } from '../../navigation/clubContext.js';
import { finishImport, storeImportChunk } from './importRequests.js';

function describeBuyInError(amount, currency) {
  if (amount === null) return 'Enter an amount such as 20 or 19.99.';
  return exceedsBuyInLimit(amount, currency) ? BUY_IN_LIMIT_MESSAGE : null;
}

/** Returns `proposals` with the organiser's changes, and `changeItem(key, fields)`. */
function useChangedItems(proposals, keyField) {
  const [changesByKey, setChangesByKey] = useState(new Map());
  const items = useMemo(
    () => proposals.map((item) => ({ ...item, ...changesByKey.get(item[keyField]) })),
    [proposals, changesByKey, keyField],
  );
  const changeItem = (key, fields) =>
    setChangesByKey((changes) => new Map(changes).set(key, { ...changes.get(key), ...fields }));
  return [items, changeItem];
}

/** Returns the validation errors of a new league's name and dates, by field name. */
export function validateSeason(season) {
  if (season.leagueId !== NEW_LEAGUE_ID) return {};
  try {
    leagueSchema.pick(['name', 'startDate', 'endDate']).validateSync(season, { abortEarly: false });
    return {};
  } catch ({ inner: errors }) {
    return Object.fromEntries(errors.map(({ path, message }) => [path, message]));
  }
}

/** Holds the organiser's choices for the parsed `tournaments`, and stores the resulting plan. */
export function useImportPlan(tournaments, { sourceName, records, today }) {
  const api = useApi();
  const club = useClub();
  const getNewId = useDocumentIds();
  const [actionsByKey, setActionsByKey] = useState({});
  const [buyIn, setBuyIn] = useState(0);
  const [storedFraction, setStoredFraction] = useState(0);
  const buyInAmount = parseAmount(String(buyIn), club.currency);
  const [matches, changeMatch] = useChangedItems(
    useMemo(() => matchImportedPlayers(tournaments, records.clubPlayers), [tournaments, records]),
    'fileId',
  );
  const [seasons, changeSeason] = useChangedItems(
    useMemo(
      () => proposeSeasons(tournaments, { ...records, today }),
      [tournaments, records, today],
    ),
    'key',
  );
  const plan = useMemo(() => {
    const choices = { matches, seasons, actionsByKey, buyInAmount: buyInAmount ?? 0 };
    return buildImportPlan(tournaments, { ...records, ...choices, club, getNewId });
  }, [tournaments, records, matches, seasons, actionsByKey, club, buyInAmount, getNewId]);

  const storeRequest = useRequest(async () => {
    const { leagueUpdates, aliasUpdates } = plan;
    const chunks = splitImportPlan(plan);
    const ids = { clubId: club.id, importId: getNewId('import') };
    for (const [chunkIndex, chunk] of chunks.entries()) {
      setStoredFraction(chunkIndex / chunks.length);
      await storeImportChunk(api, { ...ids, sourceName, ...chunk });
    }
    setStoredFraction(1);
    await finishImport(api, club.id, { leagueUpdates, aliasUpdates });
  });

  const isBuyInNeeded = plan.items.some(
    ({ action }, index) => action === 'add' && tournaments[index].buyInAmount === null,
  );
  const buyInError = isBuyInNeeded ? describeBuyInError(buyInAmount, club.currency) : null;
  const isSeasonValid = (season) => Object.keys(validateSeason(season)).length === 0;
  return {
    plan,
    matches,
    changeMatch,
    seasons,
    changeSeason,
    chooseActions: (actions) => setActionsByKey({ ...actionsByKey, ...actions }),
    buyIn: {
      isNeeded: isBuyInNeeded,
      value: buyIn,
      setValue: setBuyIn,
      error: buyInError,
    },
    isValid:
      !plan.duplicateMatchMessage &&
      !plan.formulaMessage &&
      !buyInError &&
      seasons.every(isSeasonValid),
    // The server skips what it already has, so a later change would apply to only part of the file.
    isPartlyStored: storedFraction > 0 || Boolean(storeRequest.error?.isUnconfirmed),
    storeRequest,
    storedFraction,
  };
}
