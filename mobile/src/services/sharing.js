import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

/** Opens the system's share sheet with a PNG of `view`. Closing the sheet is not an error. */
async function shareView(view, fileName) {
  const url = await captureRef(view, { format: 'png', result: 'data-uri' });
  await FileShare.open({
    url,
    type: 'image/png',
    filename: fileName,
    // Android's share target can read the file only from the app's own cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export const sharing = { shareText: (message) => Share.share({ message }), shareView };
