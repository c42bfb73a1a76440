import { listTables } from '@feltnight/domain/seating';
import { memo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Banner, IconButton, Row, Text } from '../../../components/index.js';
import { createStyles, radii, sizes } from '../../../theme/index.js';
import { useIsMotionReduced } from '../../../utils/useIsMotionReduced.js';
import { TableChart } from './TableChart.js';

const MAX_DOT_COUNT = 8;

function PageControls({ pageIndex, pageCount, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label="Previous table"
        style={styles.arrow}
        onPress={() => onChange((pageIndex + pageCount - 1) % pageCount)}
      />
      {pageCount > MAX_DOT_COUNT ? (
        <Text variant="caption" isTabular>{`${pageIndex + 1} of ${pageCount} tables`}</Text>
      ) : (
        Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))
      )}
      <IconButton
        icon="chevron-right"
        label="Next table"
        style={styles.arrow}
        onPress={() => onChange((pageIndex + 1) % pageCount)}
      />
    </Row>
  );
}

function TablePager({ tables, ownPlayerId, width }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const isMotionReduced = useIsMotionReduced();
  const [pageIndex, setPageIndex] = useState(0);

  function showPage(index) {
    const isAdjacent = Math.abs(index - pageIndex) === 1;
    listRef.current.scrollToIndex({ index, animated: isAdjacent && !isMotionReduced });
  }

  return (
    <View style={[styles.pager, { width }]}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={tables}
        keyExtractor={({ tableNo }) => String(tableNo)}
        renderItem={({ item }) => (
          <TableChart table={item} ownPlayerId={ownPlayerId} width={width} />
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={2}
        windowSize={5}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {tables.length > 1 && (
        <PageControls pageIndex={pageIndex} pageCount={tables.length} onChange={showPage} />
      )}
    </View>
  );
}

/** One swipeable page per table, the user's own first. It extends into the screen's gutters. */
export const SeatingChart = memo(function SeatingChart({
  seatsPerTable,
  finalTableSeatCount,
  registrations,
  ownRegistration,
  columnWidth,
}) {
  const tables = listTables({ seatsPerTable, finalTableSeatCount }, registrations);
  if (tables.length === 0) {
    return <Banner tone="accent" icon="shuffle-variant" message="Seats appear after the draw." />;
  }
  const ownTableNo = ownRegistration?.tableNo;
  const isOwnTable = ({ tableNo }) => tableNo === ownTableNo;
  const width = columnWidth + 2 * sizes.gutter;
  return (
    <TablePager
      // A new key returns to the first page when the pages are reordered or resized.
      key={`${ownTableNo}-${tables.length}-${width}`}
      tables={[...tables.filter(isOwnTable), ...tables.filter((table) => !isOwnTable(table))]}
      ownPlayerId={ownRegistration?.playerId}
      width={width}
    />
  );
});

const useStyles = createStyles((colors) => ({
  pager: { marginHorizontal: -sizes.gutter },
  controls: { justifyContent: 'center', marginBottom: -8 },
  arrow: { borderColor: 'transparent', backgroundColor: 'transparent' },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  currentDot: { width: 18, backgroundColor: colors.accent },
}));
