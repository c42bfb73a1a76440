import { parseResultSheet, proposeMapping } from '@feltnight/domain/imports';
import { useMemo, useState } from 'react';
import { useClub } from '../../navigation/clubContext.js';

export function hasRepeatedRoles({ layout }) {
  return layout === 'playerRows' || layout === 'tournamentRows';
}

/** Holds how the organiser reads `sheets` and their answers, and parses the chosen sheet. */
export function useSheetReading(sheets, today) {
  const { currency } = useClub();
  const [mapping, setMapping] = useState(() => proposeMapping(sheets));
  const [answers, setAnswers] = useState({});
  const { rows } = sheets[mapping.sheetIndex];
  const parsed = useMemo(
    () => parseResultSheet(rows, mapping, { answers, currency, maxDate: today }),
    [rows, mapping, answers, currency, today],
  );

  /** `choices` are those of `proposeMapping`. The rest is proposed again. */
  function changeMapping(choices) {
    setMapping(proposeMapping(sheets, { sheetIndex: mapping.sheetIndex, ...choices }));
    setAnswers({});
  }

  /** Where a row holds one result, a role moves from the column that had it. */
  function changeRoles(newRoles) {
    const keptRoles = Object.entries(mapping.roles).filter(
      ([, role]) => hasRepeatedRoles(mapping) || !Object.values(newRoles).includes(role),
    );
    setMapping({ ...mapping, roles: { ...Object.fromEntries(keptRoles), ...newRoles } });
    // An earlier answer about a role's meaning must not override this choice.
    const staleAnswers = Object.values(newRoles).map((role) => [`meaning:${role}`, undefined]);
    setAnswers({ ...answers, ...Object.fromEntries(staleAnswers) });
  }

  return {
    sheets,
    rows,
    mapping,
    parsed,
    answers,
    changeMapping,
    changeRoles,
    addAnswers: (newAnswers) => setAnswers({ ...answers, ...newAnswers }),
  };
}
