import { Group, Radio, SimpleGrid, Text } from '@mantine/core';
import { useController } from 'react-hook-form';
import { Icon } from '../../../components/index.js';
import classes from './ChoiceCards.module.css';

/** A radio group for the field `name`. `options` are `{ value, icon, label, description }`. */
export function ChoiceCards({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <Radio.Group label={label} name={name} value={field.value} onChange={field.onChange}>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
        {options.map((option) => (
          <Radio.Card key={option.value} value={option.value} className={classes.card}>
            <Group gap="xs" wrap="nowrap">
              <Icon path={option.icon} size={20} color="accent" />
              <Text span fw={700} flex={1}>
                {option.label}
              </Text>
              <Radio.Indicator />
            </Group>
            <Text span display="block" size="sm" c="dimmed" mt={4}>
              {option.description}
            </Text>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
