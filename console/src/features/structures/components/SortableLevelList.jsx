import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { useMemo } from 'react';

const KEYBOARD_OPTIONS = { coordinateGetter: sortableKeyboardCoordinates, scrollBehavior: 'auto' };
const MODIFIERS = [({ transform }) => ({ ...transform, x: 0 })];

const getLabel = (item) => item.data.current.label;
const getIndex = (item) => item.data.current.sortable.index;

const ACCESSIBILITY = {
  announcements: {
    onDragStart: ({ active }) => `Picked up ${getLabel(active)}.`,
    onDragOver: ({ active, over }) =>
      over ? `${getLabel(active)} is at row ${getIndex(over) + 1}.` : undefined,
    onDragEnd: ({ over }) => (over ? `Dropped at row ${getIndex(over) + 1}.` : 'Not moved.'),
    onDragCancel: ({ active }) => `${getLabel(active)} was not moved.`,
  },
};

/** Reorders its rows by pointer or keyboard, and calls `onMove(fromIndex, toIndex)`. */
export function SortableLevelList({ fields, onMove, children }) {
  const sensors = useSensors(useSensor(PointerSensor), useSensor(KeyboardSensor, KEYBOARD_OPTIONS));
  const ids = useMemo(() => fields.map(({ id }) => id), [fields]);

  function handleDragEnd({ active, over }) {
    if (over && over.id !== active.id) onMove(getIndex(active), getIndex(over));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      modifiers={MODIFIERS}
      accessibility={ACCESSIBILITY}
      onDragEnd={handleDragEnd}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        <ol className="plain-list" aria-label="Levels and breaks">
          {children}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
