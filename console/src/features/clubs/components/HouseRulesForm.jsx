import { SAVE_HOUSE_RULES } from '@feltnight/api/operations';
import { houseRulesSchema, SUGGESTED_HOUSE_RULES } from '@feltnight/domain/clubs';
import { LIMITS } from '@feltnight/domain/common';
import { yupResolver } from '@hookform/resolvers/yup';
import { ActionIcon, Button, Grid, Group, Stack, Textarea } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiDeleteOutline, mdiGavel, mdiPlus } from '@mdi/js';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import {
  Badge,
  EmptyState,
  FormActions,
  FormField,
  Icon,
  Panel,
  showSuccess,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { useClubOperation } from '../../../navigation/clubContext.js';

function RuleFields({ control, ruleList, index }) {
  const label = `rule ${index + 1}`;
  return (
    <Panel aria-label={`Rule ${index + 1}`}>
      <Group gap="xs" mb={4}>
        <Badge mr="auto">Rule {index + 1}</Badge>
        {index > 0 && (
          <ActionIcon
            aria-label={`Move ${label} up`}
            onClick={() => ruleList.swap(index, index - 1)}
          >
            <Icon path={mdiArrowUp} />
          </ActionIcon>
        )}
        {index < ruleList.fields.length - 1 && (
          <ActionIcon
            aria-label={`Move ${label} down`}
            onClick={() => ruleList.swap(index, index + 1)}
          >
            <Icon path={mdiArrowDown} />
          </ActionIcon>
        )}
        <ActionIcon aria-label={`Remove ${label}`} onClick={() => ruleList.remove(index)}>
          <Icon path={mdiDeleteOutline} />
        </ActionIcon>
      </Group>
      <Stack gap="xs">
        <FormField
          control={control}
          name={`rules.${index}.title`}
          label="Heading"
          autoComplete="off"
        />
        <FormField
          component={Textarea}
          control={control}
          name={`rules.${index}.text`}
          label="Rule"
          rows={3}
          resize="vertical"
        />
      </Stack>
    </Panel>
  );
}

function Suggestions({ control, onAdd }) {
  const titles = useWatch({ control, name: 'rules' }).map(({ title }) => title);
  const suggestions = SUGGESTED_HOUSE_RULES.filter(({ title }) => !titles.includes(title));
  if (suggestions.length === 0) return null;
  return (
    <Panel title="Common rules" description="Add one, then put it in your own words.">
      <Stack gap="xs">
        {suggestions.map((rule) => (
          <Button
            key={rule.title}
            variant="default"
            justify="flex-start"
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => onAdd(rule)}
          >
            {rule.title}
          </Button>
        ))}
      </Stack>
    </Panel>
  );
}

export function HouseRulesForm({ storedValues }) {
  const form = useForm({ defaultValues: storedValues, resolver: yupResolver(houseRulesSchema) });
  const { control, formState } = form;
  const ruleList = useFieldArray({ control, name: 'rules' });
  const request = useClubOperation(SAVE_HOUSE_RULES);
  const save = useFormRequest(request, { form, schema: houseRulesSchema, storedValues });
  useUnsavedChangesGuard(formState.isDirty);
  const canAddRule = ruleList.fields.length < LIMITS.maxHouseRuleCount;

  async function saveRules(values) {
    if (!(await save.execute(values)).isSuccess) return;
    form.reset(values);
    showSuccess('House rules saved.');
  }

  const addButton = (
    <Button
      variant="light"
      disabled={!canAddRule}
      leftSection={<Icon path={mdiPlus} />}
      onClick={() => ruleList.append({ title: '', text: '' })}
    >
      {canAddRule ? 'Add a rule' : `${LIMITS.maxHouseRuleCount} rules is the limit`}
    </Button>
  );

  return (
    <form noValidate onSubmit={form.handleSubmit(saveRules)}>
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          {ruleList.fields.length === 0 ? (
            <Panel>
              <EmptyState
                icon={mdiGavel}
                title="No house rules yet"
                message="Write down how your club plays, so that nobody has to argue about it at the table."
              >
                {addButton}
              </EmptyState>
            </Panel>
          ) : (
            <Stack gap="sm">
              {ruleList.fields.map(({ id }, index) => (
                <RuleFields key={id} control={control} ruleList={ruleList} index={index} />
              ))}
              {addButton}
            </Stack>
          )}
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          {canAddRule && <Suggestions control={control} onAdd={ruleList.append} />}
        </Grid.Col>
      </Grid>
      <FormActions error={save.error} errorAction={save.errorAction} isDirty={formState.isDirty}>
        <Button
          type="submit"
          disabled={ruleList.fields.length === 0 && !formState.isDirty}
          loading={save.isPending}
        >
          Save rules
        </Button>
      </FormActions>
    </form>
  );
}
