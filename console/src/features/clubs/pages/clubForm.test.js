import { CREATE_CLUB } from '@feltnight/api/operations';
import { RefusalError } from '@feltnight/domain/common';
import { buildClub } from '@feltnight/domain/testing/builders.js';
import { act, screen, waitFor, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

async function renderForm(path, executeOperation = vi.fn(async () => ({}))) {
  const { api } = await renderConsole({ path, api: { executeOperation } });
  await screen.findByLabelText('Club name');
  return api;
}

async function replaceText(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.paste(text);
}

function getPreviewRow(position) {
  const preview = screen.getByLabelText('Points by position');
  return within(preview).getByText(position).closest('tr');
}

describe('a new club', () => {
  test('is created private, at the position of the chosen town', async () => {
    const api = await renderForm('/clubs/new');
    await replaceText('Club name', 'Kitchen Table Kings');
    await replaceText('Town', 'zurich');
    await userEvent.click(await screen.findByLabelText('Zürich, Switzerland'));
    await userEvent.click(screen.getByText('Create club'));
    await waitFor(() =>
      expect(api.executeOperation).toHaveBeenCalledWith(
        CREATE_CLUB,
        expect.objectContaining({ town: 'Zürich', lat: 47.37, lng: 8.55, visibility: 'private' }),
      ),
    );
  });

  test('names each missing field', async () => {
    await renderForm('/clubs/new');
    await userEvent.click(screen.getByText('Create club'));
    expect(await screen.findByText('Club name is required.')).toBeInTheDocument();
    expect(screen.getByText('Town is required.')).toBeInTheDocument();
  });

  test('warns that anyone can join a public club', async () => {
    await renderForm('/clubs/new');
    await userEvent.click(screen.getByText('Public'));
    expect(screen.getByText(/Anyone can join a public club/)).toBeInTheDocument();
  });
});

describe('club settings', () => {
  const PATH = '/clubs/club-1/settings';

  test('making the club public asks first, naming the chat and the venue notes', async () => {
    const api = await renderForm(PATH);
    await userEvent.click(screen.getByText('Public'));
    await userEvent.click(screen.getByText('Save changes'));
    expect(await screen.findByRole('dialog')).toHaveTextContent(/whole chat.*venue notes/);
    expect(api.executeOperation).not.toHaveBeenCalled();
    await userEvent.click(screen.getByText('Make public'));
    expect(await screen.findByText('Club settings saved.')).toBeInTheDocument();
  });

  test('the preview follows the table as it is typed', async () => {
    await renderForm(PATH);
    await replaceText('1st', '25.5');
    expect(getPreviewRow('1st')).toHaveTextContent('26.5');
  });

  test('the preview ignores an invalid input that it no longer shows', async () => {
    await renderForm(PATH);
    await userEvent.click(screen.getByText('Knockouts and ties'));
    await replaceText('Points for a knockout', '2');
    await replaceText('Knockouts in the preview', 'many');
    await replaceText('Points for a knockout', '0');
    expect(getPreviewRow('1st')).toHaveTextContent('11.0');
  });

  test('the preview applies the formula to the chosen number of entrants', async () => {
    await renderForm(PATH);
    await userEvent.click(screen.getByText('Formula'));
    await replaceText('Points for playing', '0');
    await replaceText('Entrants in the preview', '24');
    expect(getPreviewRow('2nd')).toHaveTextContent('34.6');
  });

  test.each([
    ['Add 4th', [10, 7, 5, 1]],
    ['Remove 3rd', [10, 7]],
  ])('"%s" changes the saved table', async (buttonLabel, table) => {
    const api = await renderForm(PATH);
    await userEvent.click(screen.getByText(buttonLabel));
    await userEvent.click(screen.getByText('Save changes'));
    await screen.findByText('Club settings saved.');
    expect(api.executeOperation.mock.calls[0][1].pointsSystem.table).toEqual(table);
  });

  test('a save leaves nothing unsaved', async () => {
    await renderForm(PATH);
    await replaceText('Club name', 'Harbour Aces ');
    await userEvent.click(screen.getByText('Save changes'));
    await screen.findByText('Club settings saved.');
    expect(screen.queryByText('Not saved yet')).not.toBeInTheDocument();
  });

  test('typing another town clears the position', async () => {
    await renderForm(PATH);
    await replaceText('Town', 'Little Snoring');
    expect(screen.getByLabelText('Latitude')).toHaveValue('');
  });

  test('a refused save keeps what was typed', async () => {
    const refusal = new RefusalError('timeout', 'This is taking too long.');
    await renderForm(PATH, vi.fn().mockRejectedValue(refusal));
    await replaceText('Club name', 'Harbour Aces');
    await userEvent.click(screen.getByText('Save changes'));
    await screen.findByText('This is taking too long.');
    expect(screen.getByLabelText('Club name')).toHaveValue('Harbour Aces');
  });

  test("another organiser's change keeps what was typed", async () => {
    const api = await renderForm(PATH);
    await replaceText('Club name', 'Harbour Aces');
    act(() => api.setQueryData('club', buildClub({ town: 'Bath' })));
    expect(screen.getByLabelText('Town')).toHaveValue('Bath');
    expect(screen.getByLabelText('Club name')).toHaveValue('Harbour Aces');
    expect(screen.getByText('Not saved yet')).toBeInTheDocument();
  });
});
