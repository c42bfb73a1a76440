import { LIMITS } from '@feltnight/domain/common';
import { getClubDate } from '@feltnight/domain/leagues';
import { selectPointsSystem } from '@feltnight/domain/points';
import {
  appendToOrder,
  buildFormEntry,
  buildResultCommand,
  convertResultsToForm,
  hasResultExtras,
  previewResults,
  resultFormSchema,
} from '@feltnight/domain/resultForms';
import { useServerTime } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useUnsavedChangesGuard } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';

// A deleted league reads as none, and a night that is planned for later was played today.
function buildInitialValues(tournament, { club, leagues, today }) {
  const values = convertResultsToForm(tournament, club.timeZone);
  return {
    ...values,
    leagueId: leagues.some(({ id }) => id === values.leagueId) ? values.leagueId : '',
    date: tournament.results || values.date < today ? values.date : today,
  };
}

/**
 * Holds the form that enters or corrects the results of `tournament`, which must not change while
 * it is mounted. `previewsByPlayerId` has the results that saving would give.
 */
export function useResultForm({ tournament, registrations, leagues }) {
  const club = useClub();
  const nowMs = useServerTime();
  const today = getClubDate(club, nowMs);
  const [initialValues] = useState(() => buildInitialValues(tournament, { club, leagues, today }));
  const context = {
    latestDate: initialValues.date > today ? initialValues.date : today,
    // An imported tournament may have a single result.
    minPlayerCount: Math.min(LIMITS.minPlayerCount, tournament.results?.length ?? Infinity),
  };
  const form = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(resultFormSchema),
    context,
  });
  const { control, formState } = form;
  const { field: orderField } = useController({ control, name: 'order' });
  const values = useWatch({ control });
  const allowNavigation = useUnsavedChangesGuard(formState.isDirty);
  const league = leagues.find(({ id }) => id === values.leagueId);
  const pointsSystem = tournament.results
    ? tournament.pointsSystem
    : selectPointsSystem(club, league);
  const [hasExtras, setHasExtras] = useState(hasResultExtras({ ...tournament, pointsSystem }));

  const buildCommand = (validValues) => buildResultCommand(tournament, validValues, club.timeZone);

  function listPreviews() {
    if (!resultFormSchema.isValidSync(values, { context })) return new Map();
    const command = { ...buildCommand(resultFormSchema.cast(values, { context })), pointsSystem };
    return previewResults({ tournament, registrations }, command, nowMs);
  }

  function addPlayer(player) {
    const name = `entries.${player.playerId}`;
    if (!form.getValues(name)) form.setValue(name, buildFormEntry());
    orderField.onChange(appendToOrder(orderField.value, player));
  }

  return {
    form,
    tournament,
    isDirty: formState.isDirty,
    order: orderField.value,
    orderError: formState.errors.order?.message,
    previewsByPlayerId: listPreviews(),
    hasExtras,
    setHasExtras,
    setOrder: orderField.onChange,
    addPlayer,
    buildCommand,
    allowNavigation,
  };
}
