import { addCalendarDays } from '@feltnight/domain/planning';
import { Button, Group, Input, Radio, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { PagedItems, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import classes from './Questions.module.css';

const DATES_PER_PAGE = 60;
const INTERVALS = { 'Every week': 7, 'Every 2 weeks': 14, 'Every 4 weeks': 28 };
const TITLE_PROPS = { fz: 'md', fw: 700, c: getColor('text') };

function ChoiceQuestion({ question: { id, title, description, options, answer }, onAnswer }) {
  return (
    <Radio.Group
      label={title}
      labelProps={TITLE_PROPS}
      description={description}
      descriptionProps={{ fz: 'sm', mb: 'xs' }}
      inputWrapperOrder={['label', 'description', 'input']}
      value={answer ?? null}
      onChange={(value) => onAnswer({ [id]: value })}
    >
      <Group gap="xs">
        {options.map(({ value, label }) => (
          <Radio.Card key={value} value={value} className={classes.option}>
            <Radio.Indicator />
            {label}
          </Radio.Card>
        ))}
      </Group>
    </Radio.Group>
  );
}

// Each empty date follows the one before it by `dayCount` days. When none is empty, all but the
// first are filled again.
function fillDates(questions, dayCount) {
  const isRefill = questions.every(({ answer }) => answer);
  let date;
  const answers = questions.map(({ id, answer }, index) => {
    const isKept = answer && (index === 0 || !isRefill);
    date = isKept ? answer : addCalendarDays(date, dayCount);
    return [id, date];
  });
  return Object.fromEntries(answers);
}

function DateQuestions({ questions, answers, today, onAnswer }) {
  const isSingle = questions.length === 1;
  return (
    <Stack gap="xs">
      <Input.Label labelElement="div" {...TITLE_PROPS}>
        {isSingle ? 'When was this played?' : 'When were these played?'}
      </Input.Label>
      <PagedItems items={questions} pageSize={DATES_PER_PAGE}>
        {(visibleQuestions) => (
          <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }} spacing="sm">
            {visibleQuestions.map(({ id, name }) => (
              <TextInput
                key={id}
                type="date"
                label={name}
                max={today}
                value={answers[id] ?? ''}
                onChange={(event) => onAnswer({ [id]: event.currentTarget.value })}
              />
            ))}
          </SimpleGrid>
        )}
      </PagedItems>
      {!isSingle && (
        <Group gap="xs">
          <Text size="sm" c="dimmed">
            Enter the first date, then fill in the rest:
          </Text>
          {Object.entries(INTERVALS).map(([label, dayCount]) => (
            <Button
              key={label}
              variant="default"
              disabled={!questions[0].answer}
              onClick={() => onAnswer(fillDates(questions, dayCount))}
            >
              {label}
            </Button>
          ))}
        </Group>
      )}
    </Stack>
  );
}

/** Asks what the file does not say. An answer stays visible, so that it can be changed. */
export function Questions({ reading: { parsed, answers, addAnswers }, today }) {
  const { questions } = parsed;
  if (questions.length === 0) return null;
  const dateQuestions = questions.filter(({ options }) => !options);
  const isOpen = questions.some(({ answer }) => !answer);
  return (
    <Panel
      title="What the file doesn't say"
      bd={`1px solid ${getColor(isOpen ? 'accentBorder' : 'border')}`}
      style={{ overflowWrap: 'anywhere' }}
    >
      <Stack gap="lg">
        {dateQuestions.length > 0 && (
          <DateQuestions
            questions={dateQuestions}
            answers={answers}
            today={today}
            onAnswer={addAnswers}
          />
        )}
        {questions
          .filter(({ options }) => options)
          .map((question) => (
            <ChoiceQuestion key={question.id} question={question} onAnswer={addAnswers} />
          ))}
      </Stack>
    </Panel>
  );
}
