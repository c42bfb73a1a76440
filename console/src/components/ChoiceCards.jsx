import { Group, Radio, SimpleGrid, Text } from '@mantine/core';
import { useController } from 'react-hook-form';
import classes from './ChoiceCards.module.css';
import { Icon } from './Icon.jsx';

/** A radio group of `options`, which are `{ value, icon, label, description }`. */
export function ChoiceCardGroup({ label, options, value, onChange }) {
  return (
    <Radio.Group label={label} value={value} onChange={onChange}>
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

/** A `ChoiceCardGroup` for the field `name` of a react-hook-form `control`. */
export function ChoiceCards({ control, name, ...props }) {
  const { field } = useController({ control, name });
  return <ChoiceCardGroup value={field.value} onChange={field.onChange} {...props} />;
}
