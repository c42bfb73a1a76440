import { Group, Paper, Text, Title } from '@mantine/core';

/** A bordered card, with an optional heading row of `title`, `description` and `actions`. */
export function Panel({ title, description, actions, children, ...props }) {
  return (
    <Paper
      component="section"
      aria-label={title}
      withBorder
      radius="lg"
      p="md"
      bd="1px solid var(--color-border)"
      miw={0}
      {...props}
    >
      {title && (
        <Group justify="space-between" gap="xs" mb="sm">
          <div>
            <Title order={2}>{title}</Title>
            {description && (
              <Text size="sm" c="dimmed">
                {description}
              </Text>
            )}
          </div>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      )}
      {children}
    </Paper>
  );
}
