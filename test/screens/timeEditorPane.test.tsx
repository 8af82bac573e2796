import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { deleteRow } from '../listActions';
import { readLogPage } from '../timeLogFixtures';
import { INBOX_ROW, listRowTitles, renderLog, TABLES_ROW } from '../timeLogScreen';
import { fillField, flushUpdates, pressButton } from '../userActions';

describe('editor pane', () => {
  test('a wide window shows the editor beside the list', async () => {
    await renderLog({ windowSize: 'wide' });

    await pressButton(INBOX_ROW);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Inbox');
    expect(listRowTitles()).toHaveLength(3);
  });

  test('the row of the open entry has the selected state', async () => {
    await renderLog({ windowSize: 'wide' });

    await pressButton(INBOX_ROW);

    expect(screen.getByRole('button', { name: INBOX_ROW })).toBeSelected();
  });

  test('opening another entry asks before it discards changes', async () => {
    await renderLog({ windowSize: 'wide' });
    await pressButton(INBOX_ROW);
    await fillField('Note', 'Unsaved');

    await pressButton(TABLES_ROW);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('the pane shows a change that another form saves', async () => {
    const context = await renderLog({ windowSize: 'wide' });
    const [inboxEntry] = await readLogPage(context);
    await pressButton(INBOX_ROW);

    await act(() => router.push(`/time-entry?id=${inboxEntry?.id}`));
    await flushUpdates();
    await fillField('Duration', '2h');
    await pressButton('Save entry');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('2h 00m');
  });

  test('Android Back closes the pane', async () => {
    await renderLog({ windowSize: 'wide' });
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(INBOX_ROW);
    const pressBack = addListenerSpy.mock.lastCall?.[1] as () => void;

    await act(() => pressBack());

    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('deleting the open entry from the list closes the pane', async () => {
    await renderLog({ windowSize: 'wide' });
    await pressButton(INBOX_ROW);

    await deleteRow(INBOX_ROW);

    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });
});
