import { formatCount, joinNames } from '@feltnight/domain/common';
import { applyMeanings, HEADER_SEARCH_ROW_COUNT, NO_HEADER_INDEX } from '@feltnight/domain/imports';
import { Button, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Banner, Panel } from '../../../components/index.js';
import { hasRepeatedRoles } from '../useSheetReading.js';
import { LAYOUTS } from './LayoutExamples.jsx';
import { getRoleLabels, SheetGrid } from './SheetGrid.jsx';

const MAX_ROW_LABEL_LENGTH = 40;

function listHeaderOptions(rows) {
  const options = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row, rowIndex) => {
    const fullText = row.filter(Boolean).join(', ');
    const text =
      fullText.length > MAX_ROW_LABEL_LENGTH
        ? `${fullText.slice(0, MAX_ROW_LABEL_LENGTH)}…`
        : fullText;
    return text ? { value: String(rowIndex), label: `Row ${rowIndex + 1}: ${text}` } : [];
  });
  return [{ value: String(NO_HEADER_INDEX), label: 'No header row' }, ...options];
}

function MappingFields({ sheets, rows, mapping, changeMapping }) {
  const { sheetIndex, headerRowIndex, layout } = mapping;
  function changeLayout({ currentTarget: { value } }) {
    const isHeaderKept = value !== 'nameList' && headerRowIndex !== NO_HEADER_INDEX;
    changeMapping({ layout: value, headerRowIndex: isHeaderKept ? headerRowIndex : undefined });
  }
  return (
    <SimpleGrid cols={{ base: 1, sm: sheets.length > 1 ? 3 : 2 }} spacing="sm">
      {sheets.length > 1 && (
        <NativeSelect
          label="Sheet"
          data={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(sheetIndex)}
          onChange={(event) => changeMapping({ sheetIndex: Number(event.currentTarget.value) })}
        />
      )}
      <NativeSelect
        label="Header row"
        data={listHeaderOptions(rows)}
        value={String(headerRowIndex)}
        onChange={(event) => changeMapping({ headerRowIndex: Number(event.currentTarget.value) })}
      />
      <NativeSelect
        label="Layout"
        data={LAYOUTS.map(({ value, label }) => ({ value, label }))}
        value={layout}
        onChange={changeLayout}
      />
    </SimpleGrid>
  );
}

// Returns the other columns that have the role of this one, and its heading but for the digits.
function listSimilarColumns({ rows, mapping: { headerRowIndex, roles } }, columnIndex) {
  const header = rows[headerRowIndex] ?? [];
  const getKey = (index) => `${roles[index] ?? ''} ${header[index]?.replace(/\d+/g, '')}`;
  return header
    .map((_, index) => index)
    .filter(
      (index) => header[index] && index !== columnIndex && getKey(index) === getKey(columnIndex),
    );
}

function describeSkipped({ absenceCount, emptyTournamentCount, totalRowCount }) {
  const parts = [
    absenceCount && formatCount(absenceCount, 'absence'),
    emptyTournamentCount &&
      formatCount(emptyTournamentCount, 'night without results', 'nights without results'),
    totalRowCount && formatCount(totalRowCount, 'row of totals', 'rows of totals'),
  ].filter(Boolean);
  return parts.length > 0 ? `Skipped: ${joinNames(parts)}.` : null;
}

/** Shows how the sheet is read, and lets the organiser change it. */
export function SheetPanel({ sourceName, reading }) {
  const { rows, mapping, parsed, changeRoles } = reading;
  const [offer, setOffer] = useState(null);
  const skippedText = describeSkipped(parsed.skipped);
  const { nextTableRowNumber } = parsed.skipped;

  function changeRole(columnIndex, role) {
    const indexes = hasRepeatedRoles(mapping) ? listSimilarColumns(reading, columnIndex) : [];
    setOffer(indexes.length > 0 ? { role, indexes } : null);
    changeRoles({ [columnIndex]: role });
  }

  function acceptOffer() {
    changeRoles(Object.fromEntries(offer.indexes.map((index) => [index, offer.role])));
    setOffer(null);
  }

  function changeMapping(choices) {
    setOffer(null);
    reading.changeMapping(choices);
  }

  return (
    <Panel
      title={`Columns of ${sourceName}`}
      description="Check what each column holds, and change anything that is wrong."
      style={{ overflowWrap: 'anywhere' }}
    >
      <Stack gap="sm">
        <MappingFields {...reading} changeMapping={changeMapping} />
        <SheetGrid
          rows={rows}
          mapping={{ ...mapping, roles: applyMeanings(mapping.roles, parsed.questions) }}
          onRoleChange={changeRole}
        />
        {offer && (
          <Banner
            action={
              <Button variant="default" onClick={acceptOffer}>
                Change them
              </Button>
            }
          >
            Make {formatCount(offer.indexes.length, 'similar column')} “
            {getRoleLabels(mapping.layout)[offer.role] ?? 'Ignored'}” too?
          </Banner>
        )}
        {skippedText && (
          <Text size="sm" c="dimmed">
            {skippedText}
          </Text>
        )}
        {nextTableRowNumber && (
          <Banner tone="warning">
            Another table starts in row {nextTableRowNumber} and is left out. To import it, choose
            it as the header row.
          </Banner>
        )}
      </Stack>
    </Panel>
  );
}
