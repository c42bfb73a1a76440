import { FORMULA_FUNCTIONS, FORMULA_VARIABLES, replaceNames } from '@feltnight/domain/points';
import { Button, NativeSelect, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { getColor } from '../../theme/theme.js';

const MAX_SHOWN_NAME_COUNT = 12;

function listOptions(definitions) {
  return [
    { value: '', label: 'Choose…' },
    ...definitions.map(({ name, meaning }) => ({ value: name, label: `${name}: ${meaning}` })),
  ];
}

const VARIABLE_OPTIONS = listOptions(FORMULA_VARIABLES);
const FUNCTION_OPTIONS = listOptions(FORMULA_FUNCTIONS);

/** Asks what each of `names` (from `listUnknownNames`) means, and rewrites `expression`. */
export function UnknownNames({ expression, names, onChange }) {
  const [answersByName, setAnswersByName] = useState(new Map());
  const questions = names.slice(0, MAX_SHOWN_NAME_COUNT).map((entry) => ({
    ...entry,
    answer: answersByName.get(entry.name) ?? entry.suggestion ?? '',
  }));

  function applyAnswers() {
    onChange(
      replaceNames(expression, new Map(questions.map(({ name, answer }) => [name, answer]))),
    );
  }

  return (
    <Stack gap="xs" p="sm" bdrs="md" bg={getColor('raised')}>
      <Text size="sm">
        Pasted from another program? Its letters can mean different things, so check each one.
      </Text>
      {questions.map(({ name, isFunction, answer }) => (
        <NativeSelect
          key={name}
          label={`What does “${name}” mean?`}
          data={isFunction ? FUNCTION_OPTIONS : VARIABLE_OPTIONS}
          value={answer}
          onChange={({ target }) =>
            setAnswersByName(new Map(answersByName).set(name, target.value))
          }
        />
      ))}
      <Button
        variant="light"
        disabled={questions.some(({ answer }) => !answer)}
        onClick={applyAnswers}
      >
        Use these meanings
      </Button>
    </Stack>
  );
}
