import { buildCardFileName, describeCard } from '@feltnight/domain/sharing';
import { useResultsCard, useServices, useStandingsCard } from '@feltnight/state';
import { layoutShareCard } from '@feltnight/theme';
import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AlertText, BottomSheet, Button, Skeleton, Stack } from '../../../components/index.js';
import { radii, sizes, spacing } from '../../../theme/index.js';
import { CardPicture } from './CardPicture.js';

const MAX_PREVIEW_WIDTH = 420;
// Leaves room in the sheet for its title and buttons.
const MAX_PREVIEW_HEIGHT_FRACTION = 0.52;

/** The picture is laid out at its full resolution, which is what gets captured, and scaled to fit. */
function CardPreview({ card, pictureRef }) {
  const windowSize = useWindowDimensions();
  const picture = layoutShareCard(card);
  const unit = 1 / PixelRatio.get();
  const previewUnit = Math.min(
    Math.min(windowSize.width - 2 * sizes.gutter - 2, MAX_PREVIEW_WIDTH) / picture.width,
    (windowSize.height * MAX_PREVIEW_HEIGHT_FRACTION) / picture.height,
  );
  const size = { width: picture.width * previewUnit, height: picture.height * previewUnit };
  return (
    <View accessible role="img" aria-label={describeCard(card)} style={[styles.preview, size]}>
      <View style={[styles.scaler, { transform: [{ scale: previewUnit / unit }] }]}>
        <CardPicture ref={pictureRef} picture={picture} unit={unit} />
      </View>
    </View>
  );
}

/** Previews `card`, which is null while it loads. With `text`, that can be shared instead. */
function ShareSheet({ title, card, text, onClose }) {
  const { sharing } = useServices();
  const pictureRef = useRef(null);
  const [status, setStatus] = useState('idle');

  async function openSystemSheet(share) {
    setStatus('sharing');
    try {
      await share();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const sharePicture = () => sharing.shareView(pictureRef.current, buildCardFileName(card));
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Stack gap="sm">
        {card ? <CardPreview card={card} pictureRef={pictureRef} /> : <Skeleton rows={[320]} />}
        {status === 'failed' && (
          <AlertText message="Couldn't open sharing. Try again." align="center" />
        )}
        <Button
          icon="share-variant"
          label="Share picture"
          disabled={!card}
          isLoading={status === 'sharing'}
          onPress={() => openSystemSheet(sharePicture)}
        />
        {Boolean(text) && (
          <Button
            variant="plain"
            isCompact
            label="Share every result as text"
            onPress={() => openSystemSheet(() => sharing.shareText(text))}
          />
        )}
      </Stack>
    </BottomSheet>
  );
}

export function ResultsShareSheet({ tournament, ...props }) {
  return <ShareSheet title="Share the results" card={useResultsCard(tournament)} {...props} />;
}

export function StandingsShareSheet({ standings, league, ...props }) {
  const card = useStandingsCard(standings, league);
  return <ShareSheet title="Share the standings" card={card} {...props} />;
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
