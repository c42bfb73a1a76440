import { buildCardFileName, describeCard } from '@feltnight/domain/sharing';
import { layoutShareCard } from '@feltnight/theme';
import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiContentCopy, mdiDownload, mdiShareVariant } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { Icon, showSuccess } from '../../../components/index.js';
import { downloadFile } from '../../../services/downloadFile.js';
import { drawPicture } from './drawPicture.js';

const CANVAS_STYLE = { maxWidth: '100%', maxHeight: '62vh', alignSelf: 'center', borderRadius: 14 };

/** A preview of `card`, with each way to pass it on that the browser has. */
export function CardDialogBody({ card }) {
  const canvasRef = useRef(null);
  const [file, setFile] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    drawPicture(canvasRef.current, layoutShareCard(card)).then(
      (blob) => setFile(new File([blob], `${buildCardFileName(card)}.png`, { type: blob.type })),
      () => setErrorMessage("This browser couldn't draw the picture."),
    );
  }, [card]);

  async function copyPicture() {
    setErrorMessage(null);
    try {
      await navigator.clipboard.write([new ClipboardItem({ [file.type]: file })]);
      showSuccess('Picture copied. Paste it into your group chat.');
    } catch {
      setErrorMessage("Couldn't copy the picture. Download it instead.");
    }
  }

  async function sharePicture() {
    setErrorMessage(null);
    try {
      await navigator.share({ files: [file] });
    } catch (error) {
      if (error.name !== 'AbortError')
        setErrorMessage("Couldn't open sharing. Download the picture instead.");
    }
  }

  const canShare = Boolean(file && navigator.canShare?.({ files: [file] }));
  return (
    <Stack>
      <canvas ref={canvasRef} role="img" aria-label={describeCard(card)} style={CANVAS_STYLE} />
      {errorMessage && (
        <Text role="alert" size="sm" ta="center" c="var(--color-danger)">
          {errorMessage}
        </Text>
      )}
      <Group gap="xs" justify="center">
        {canShare && (
          <Button leftSection={<Icon path={mdiShareVariant} />} onClick={sharePicture}>
            Share
          </Button>
        )}
        <Button
          variant={canShare ? 'default' : undefined}
          leftSection={<Icon path={mdiDownload} />}
          disabled={!file}
          onClick={() => downloadFile(file.name, file)}
        >
          Download
        </Button>
        {'ClipboardItem' in window && (
          <Button
            variant="default"
            leftSection={<Icon path={mdiContentCopy} />}
            disabled={!file}
            onClick={copyPicture}
          >
            Copy
          </Button>
        )}
      </Group>
    </Stack>
  );
}
