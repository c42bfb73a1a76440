import { useServices } from '@feltnight/state';
import { Anchor, List, Stack, Text, Title } from '@mantine/core';
import { CenteredPage, PageHeader, Panel } from '../../../components/index.js';

/** `sections` holds, by heading, a paragraph or a list of points. */
export function LegalDocument({ title, summary, sections }) {
  const { operator } = useServices();
  return (
    <CenteredPage width={760}>
      <Panel p={{ base: 'lg', sm: 'xl' }}>
        <PageHeader title={title} />
        <Stack gap="lg">
          <Text size="lg">{summary}</Text>
          {Object.entries(sections).map(([heading, content]) => (
            <Stack key={heading} gap={6}>
              <Title order={2}>{heading}</Title>
              {Array.isArray(content) ? (
                <List c="dimmed" spacing={6} listStyleType="disc">
                  {content.map((point) => (
                    <List.Item key={point}>{point}</List.Item>
                  ))}
                </List>
              ) : (
                <Text c="dimmed">{content}</Text>
              )}
            </Stack>
          ))}
          <Text>
            This service is run by {operator.name}. Write to{' '}
            <Anchor href={`mailto:${operator.email}`} underline="always">
              {operator.email}
            </Anchor>{' '}
            with any question or complaint.
          </Text>
        </Stack>
      </Panel>
    </CenteredPage>
  );
}
