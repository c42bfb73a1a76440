import { describeError } from '@feltnight/domain/common';
import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { getColor } from '../theme/theme.js';

/** Resolves with true when the user confirms. */
export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}) {
  return new Promise((resolve) => {
    modals.openConfirmModal({
      title,
      children: <Text c="dimmed">{message}</Text>,
      labels: { confirm: confirmLabel, cancel: cancelLabel },
      confirmProps: {
        variant: isDestructive ? 'danger' : 'filled',
        'data-autofocus': !isDestructive || undefined,
      },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    });
  });
}

/** Resolves with true when the user agrees to lose unsaved changes. */
export function requestDiscardConfirmation({ title, message }) {
  return requestConfirmation({
    title,
    message,
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

function showToast(message, tone, autoClose) {
  notifications.show({
    message,
    autoClose,
    color: getColor(tone),
    withBorder: true,
    styles: { description: { color: getColor('text') } },
  });
}

export function showSuccess(message) {
  showToast(message, 'success', 4000);
}

export function showError(error) {
  showToast(describeError(error), error.isUnconfirmed ? 'warning' : 'danger', 8000);
}

/** Shows `successMessage` or the error of a `useRequest` result. An ignored call shows nothing. */
export function showOutcome({ isSuccess, error }, successMessage) {
  if (isSuccess) showSuccess(successMessage);
  else if (error) showError(error);
}
