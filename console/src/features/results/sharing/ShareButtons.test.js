import { buildScoredTournament, buildStandings } from '@feltnight/domain/testing/buildResults.js';
import { screen, waitFor } from '@testing-library/react';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';
import { clickButton, findButton } from '../../../../testing/renderControlPage.js';
import { drawPicture } from './drawPicture.js';

// jsdom has no canvas.
vi.mock('./drawPicture.js');

const PNG_FILE = expect.objectContaining({ type: 'image/png' });

beforeEach(() => {
  vi.mocked(drawPicture).mockResolvedValue(new Blob(['picture'], { type: 'image/png' }));
});

afterEach(() => {
  vi.unstubAllGlobals();
  delete navigator.clipboard;
  delete navigator.canShare;
  delete navigator.share;
});

async function openDialog() {
  const standings = buildStandings([buildScoredTournament([1, 2, 3])]);
  await renderConsole({
    path: '/clubs/club-1/standings',
    queries: { leagues: [], openTournaments: [], standings },
  });
  await clickButton('Share a picture');
}

async function openDrawnPicture() {
  await openDialog();
  const downloadButton = await findButton('Download');
  await waitFor(() => expect(downloadButton).toBeEnabled());
}

async function clickPictureButton(name) {
  await openDrawnPicture();
  await clickButton(name);
}

test('offers neither Copy nor Share in a browser without them', async () => {
  await openDrawnPicture();
  expect(screen.queryByRole('button', { name: /^(Copy|Share)$/ })).toBeNull();
});

test('says so when the picture cannot be drawn', async () => {
  vi.mocked(drawPicture).mockRejectedValue(new Error('canvas.toBlob returned null'));
  await openDialog();
  expect(await screen.findByRole('alert')).toHaveTextContent("couldn't draw the picture");
});

describe('Copy', () => {
  beforeEach(() => {
    vi.stubGlobal(
      'ClipboardItem',
      class {
        constructor(filesByType) {
          this.filesByType = filesByType;
        }
      },
    );
    navigator.clipboard = { write: vi.fn(async () => {}) };
  });

  test('writes the PNG to the clipboard', async () => {
    await clickPictureButton('Copy');
    expect(navigator.clipboard.write.mock.lastCall[0]).toMatchObject([
      { filesByType: { 'image/png': PNG_FILE } },
    ]);
  });

  test('advises a download when the browser refuses', async () => {
    navigator.clipboard.write.mockRejectedValue(new DOMException('', 'NotAllowedError'));
    await clickPictureButton('Copy');
    expect(await screen.findByText(/^Couldn't copy the picture/)).toBeVisible();
  });

  test('clears its error when a second attempt succeeds', async () => {
    navigator.clipboard.write.mockRejectedValueOnce(new DOMException('', 'NotAllowedError'));
    await clickPictureButton('Copy');
    await clickButton('Copy');
    await screen.findByText(/^Picture copied/);
    expect(screen.queryByText(/^Couldn't copy the picture/)).toBeNull();
  });
});

describe('Share', () => {
  beforeEach(() => {
    navigator.canShare = () => true;
    navigator.share = vi.fn(async () => {});
  });

  test('passes the PNG to the share sheet', async () => {
    await clickPictureButton('Share');
    expect(navigator.share).toHaveBeenCalledWith({ files: [PNG_FILE] });
  });

  test('shows no error when the user closes the share sheet', async () => {
    navigator.share.mockRejectedValue(new DOMException('', 'AbortError'));
    await clickPictureButton('Share');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('advises a download when the browser refuses', async () => {
    navigator.share.mockRejectedValue(new DOMException('', 'NotAllowedError'));
    await clickPictureButton('Share');
    expect(await screen.findByText(/^Couldn't open sharing/)).toBeVisible();
  });
});
