import { Button } from '@mantine/core';

/**
 * A Button that ignores the second click of a double click. Commands apply at once, so that click
 * would repeat the action, or hit the row that has moved under the pointer.
 */
export function SingleClickButton({ onClick, ...props }) {
  function handleClick(event) {
    if (event.detail <= 1) onClick();
  }
  return <Button onClick={handleClick} {...props} />;
}
