import { buildImportTemplateCsv } from '@feltnight/domain/imports';
import { Button, FileButton, SimpleGrid, Stack, Text, Textarea } from '@mantine/core';
import { mdiDownload, mdiFileTableOutline } from '@mdi/js';
import { useState } from 'react';
import { ErrorBanner, Icon, Panel } from '../../../components/index.js';
import { downloadCsv } from '../downloadCsv.js';
import { LayoutExamples } from './LayoutExamples.jsx';
import classes from './SourcePicker.module.css';

function DropArea({ isLoading, onFile }) {
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    if (event.dataTransfer.files[0]) onFile(event.dataTransfer.files[0]);
  }

  return (
    <Stack
      className={classes.dropArea}
      data-active={isDragging || undefined}
      align="center"
      justify="center"
      gap="xs"
      p="lg"
      ta="center"
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
    >
      <Icon path={mdiFileTableOutline} size={40} color="accent" />
      <Text fw={700}>Drop a CSV or Excel file here</Text>
      <Text size="sm" c="dimmed">
        Up to 5 MB and 20,000 rows. You see a preview first.
      </Text>
      {/* The key clears the input, so that a corrected file of the same name can be chosen. */}
      <FileButton
        key={isLoading}
        accept=".csv,.tsv,.txt,.xlsx,.xlsm"
        onChange={(file) => file && onFile(file)}
      >
        {(buttonProps) => (
          <Button {...buttonProps} loading={isLoading}>
            Choose a file
          </Button>
        )}
      </FileButton>
    </Stack>
  );
}

export function SourcePicker({ request, pastedText, onPastedTextChange }) {
  return (
    <Panel
      title="Import past results"
      description="Use your club's spreadsheet as it is, or a list of names in finishing order."
      actions={
        <Button
          variant="default"
          leftSection={<Icon path={mdiDownload} />}
          onClick={() => downloadCsv('Feltnight template', buildImportTemplateCsv())}
        >
          Template
        </Button>
      }
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <DropArea isLoading={request.isPending} onFile={(file) => request.execute({ file })} />
        <Stack gap="xs">
          <Textarea
            label="Or paste cells from your spreadsheet"
            placeholder={'Date\tPlayer\tPosition\n2026-03-20\tSam\t1\n2026-03-20\tAlex\t2'}
            rows={5}
            styles={{ input: { tabSize: '112px' } }}
            wrap="off"
            value={pastedText}
            onChange={(event) => onPastedTextChange(event.currentTarget.value)}
          />
          <Button
            variant="default"
            disabled={!pastedText.trim() || request.isPending}
            onClick={() => request.execute({ text: pastedText })}
          >
            Preview pasted cells
          </Button>
        </Stack>
      </SimpleGrid>
      <ErrorBanner error={request.error} mt="sm" />
      <LayoutExamples mt="md" />
    </Panel>
  );
}
