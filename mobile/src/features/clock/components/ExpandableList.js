import { useState } from 'react';
import { Button, ListCard } from '../../../components/index.js';

const INITIAL_ROW_COUNT = 12;

/** A card of the first `items` and those that `isPinned` accepts, with a button for the rest. */
export function ExpandableList({ items, isPinned, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = items.filter(
    (item, index) => isExpanded || index < INITIAL_ROW_COUNT || isPinned(item),
  );
  return (
    <>
      <ListCard>{visibleItems.map(renderItem)}</ListCard>
      {visibleItems.length < items.length && (
        <Button
          variant="secondary"
          label={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
