import {
  castFormValues,
  compareFormValues,
  MAX_FORM_SUBMIT_COUNT,
  RefusalError,
} from '@feltnight/domain/common';
import { Button } from '@mantine/core';
import { useEffect, useRef, useState } from 'react';

const CONFLICT_MESSAGE = 'Changed by someone else.';

function createFormHistory(schema, storedValues) {
  return {
    openedValues: storedValues && castFormValues(schema, storedValues),
    submittedValues: [],
  };
}

function pickValues(values, names) {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/**
 * Wraps the `request` that saves a react-hook-form `form`, for an operation that calls
 * `mergeFormValues`. `storedValues` is the live record as form values, or null while it is new.
 * `execute(values, extraInput)` sends the form's history with them. After a conflict the form shows
 * the stored values, and `errorAction` is a button that puts the user's own values back.
 */
export function useFormRequest(request, { form, schema, storedValues }) {
  const historyRef = useRef(null);
  historyRef.current ??= createFormHistory(schema, storedValues);
  const storedValuesRef = useRef(storedValues);
  useEffect(() => {
    storedValuesRef.current = storedValues;
  });
  const [replacedValues, setReplacedValues] = useState(null);

  function loadStoredValues(values, latestValues) {
    const { editedNames, conflictingNames } = compareFormValues(schema, {
      values,
      storedValues: latestValues,
      formHistory: historyRef.current,
    });
    if (conflictingNames.length === 0) return;
    const keptNames = editedNames.filter((name) => !conflictingNames.includes(name));
    historyRef.current = createFormHistory(schema, latestValues);
    const nextValues = { ...form.getValues(), ...latestValues, ...pickValues(values, keptNames) };
    form.reset(nextValues, { keepDefaultValues: true });
    conflictingNames.forEach((name) => form.setError(name, { message: CONFLICT_MESSAGE }));
    setReplacedValues(pickValues(values, conflictingNames));
  }

  function restoreOwnValues() {
    form.reset({ ...form.getValues(), ...replacedValues }, { keepDefaultValues: true });
    setReplacedValues(null);
    request.clearError();
  }

  async function submitForm(formValues, extraInput) {
    const values = castFormValues(schema, formValues);
    const formHistory = historyRef.current;
    const submittedValues = [...formHistory.submittedValues, values].slice(-MAX_FORM_SUBMIT_COUNT);
    historyRef.current = { ...formHistory, submittedValues };
    setReplacedValues(null);

    const result = await request.execute({ ...formValues, ...extraInput, formHistory });
    if (result.isSuccess) historyRef.current = createFormHistory(schema, values);
    if (result.error?.code === 'stale-form' && storedValuesRef.current) {
      loadStoredValues(values, storedValuesRef.current);
    }
    return result;
  }

  if (!replacedValues || !request.error) return { ...request, execute: submitForm };
  return {
    ...request,
    execute: submitForm,
    error: new RefusalError('stale-form', `${request.error.userMessage} Their version is shown.`),
    errorAction: (
      <Button variant="default" flex="none" onClick={restoreOwnValues}>
        Restore mine
      </Button>
    ),
  };
}
