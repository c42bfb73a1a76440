import { REPORT_MESSAGE } from '@feltnight/api/operations';
import { useApi, useUser } from '@feltnight/state';
import { useState } from 'react';
import { View } from 'react-native';
import {
  BottomSheet,
  IconTile,
  ListRow,
  SheetConfirmation,
  Stack,
  Text,
  useToast,
} from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';

function listActions(api, message, userId) {
  const { id: messageId, clubId, displayName } = message;
  if (message.userId === userId) {
    return [
      {
        icon: 'delete',
        label: 'Delete message',
        question: 'Delete this message?',
        explanation: 'It will be deleted for everyone in the club.',
        confirmLabel: 'Delete',
        sendRequest: () => api.deleteMessage(messageId),
      },
    ];
  }
  const reportAction = {
    icon: 'flag',
    label: 'Report message',
    question: 'Report this message?',
    explanation: "The club's organisers will review it and can remove it.",
    confirmLabel: 'Report',
    successMessage: 'Reported to the organisers.',
    sendRequest: () => api.executeOperation(REPORT_MESSAGE, { clubId, messageId }),
  };
  const blockAction = {
    icon: 'account-cancel',
    label: `Block ${displayName}`,
    question: `Block ${displayName}?`,
    explanation:
      "You won't see their messages in any club, and they won't be told. You can unblock them in Profile.",
    confirmLabel: 'Block',
    successMessage: `${displayName} is blocked.`,
    sendRequest: () => api.blockUser(message.userId),
  };
  // The message of a deleted account has no author to block.
  return message.userId ? [reportAction, blockAction] : [reportAction];
}

/** Lists the actions on `message`, then confirms the selected one. */
export function MessageActionsSheet({ message, onClose }) {
  const styles = useStyles();
  const api = useApi();
  const showToast = useToast();
  const userId = useUser()?.id;
  const [selectedAction, setSelectedAction] = useState(null);
  const author = message.userId === userId ? 'Your message' : message.displayName;

  function handleSuccess() {
    if (selectedAction.successMessage) showToast(selectedAction.successMessage);
    onClose();
  }

  return (
    <BottomSheet title={selectedAction?.question ?? author} onClose={onClose}>
      <Stack>
        <View style={styles.quote}>
          <Text selectable numberOfLines={6}>
            {message.body}
          </Text>
        </View>
        {selectedAction ? (
          <SheetConfirmation
            message={selectedAction.explanation}
            confirmLabel={selectedAction.confirmLabel}
            sendRequest={selectedAction.sendRequest}
            onSuccess={handleSuccess}
            onCancel={onClose}
          />
        ) : (
          <View>
            {listActions(api, message, userId).map((action) => (
              <ListRow
                key={action.icon}
                leading={<IconTile icon={action.icon} tone="danger" size={36} />}
                title={action.label}
                onPress={() => setSelectedAction(action)}
              />
            ))}
          </View>
        )}
      </Stack>
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
}));
