import { describeError } from '@feltnight/domain';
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
  showToast(describeError(error), 'danger', 8000);
}
