import { Button } from '@mantine/core';

/** The `styles` of a Mantine Button whose label holds a name, and so may need more lines. */
export const WRAPPING_STYLES = {
  root: { height: 'auto', minHeight: 44, paddingBlock: 3 },
  label: { whiteSpace: 'normal', lineHeight: 1.15 },
};

/**
 * A button that ignores the second click of a double click. Commands apply at once, so that click
 * would repeat the action, or hit the row that has moved under the pointer. It renders `as` a
 * Mantine Button by default.
 */
export function SingleClickButton({ as: Component = Button, onClick, ...props }) {
  function handleClick(event) {
    if (event.detail <= 1) onClick();
  }
  return <Component type="button" onClick={handleClick} {...props} />;
}
