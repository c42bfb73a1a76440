import { useRequest } from '@feltnight/state';
import { Button } from './Button.js';
import { ErrorBanner } from './ErrorBanner.js';
import { Stack } from './Layout.js';
import { Text } from './Text.js';

/** Confirms a destructive request inside an open BottomSheet, and shows its failure there. */
export function SheetConfirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  sendRequest,
  onSuccess,
  onCancel,
}) {
  const request = useRequest(sendRequest);

  async function confirmRequest() {
    if ((await request.execute()).isSuccess) onSuccess();
  }

  return (
    <Stack>
      <Text color="textSecondary">{message}</Text>
      <ErrorBanner error={request.error} />
      <Stack gap="sm">
        <Button
          variant="danger"
          label={confirmLabel}
          isLoading={request.isPending}
          onPress={confirmRequest}
        />
        <Button
          variant="secondary"
          label={cancelLabel}
          disabled={request.isPending}
          onPress={onCancel}
        />
      </Stack>
    </Stack>
  );
}
