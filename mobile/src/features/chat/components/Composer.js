import { useComposer, useIsOnline } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import { Fill, IconButton, Row, ScreenFooter, Text, TextField } from '../../../components/index.js';
import { sizes } from '../../../theme/index.js';

export function Composer({ clubId, onSend }) {
  const isOnline = useIsOnline();
  const { draft, counterLabel, isTooLong, canSend, changeDraft, sendDraft } = useComposer(clubId);

  function handleSend() {
    sendDraft();
    onSend();
  }

  return (
    <ScreenFooter hasBottomBar>
      {counterLabel && (
        <Text
          isTabular
          variant="caption"
          align="right"
          color={isTooLong ? 'danger' : 'textSecondary'}
        >
          {counterLabel}
        </Text>
      )}
      <Row gap="sm" style={styles.row}>
        <Fill>
          <TextField
            multiline
            isLabelHidden
            label="Message"
            placeholder={isOnline ? 'Message the club' : 'Reconnect to send'}
            value={draft}
            onChangeText={changeDraft}
            style={styles.input}
          />
        </Fill>
        <IconButton
          isPrimary
          icon="send"
          label="Send"
          disabled={!canSend}
          onPress={handleSend}
          style={styles.send}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 124 },
  send: { width: sizes.control, height: sizes.control },
});
