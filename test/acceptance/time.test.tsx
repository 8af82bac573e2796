import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildActivity, buildProject, buildTimeEntry } from '../builders';
import { renderApp } from '../renderApp';
import { fillField, pickDate, pressButton, selectOption } from '../userActions';

test('acceptance 2: a manual entry of 1 h 30 min at the default rate of 50 costs 75.00', async () => {
  await renderApp({
    url: '/time',
    settings: { defaultHourlyRateMinor: 5000 },
    records: { projects: [buildProject({ name: 'A', hourlyRateMinor: null })] },
  });

  await pressButton('New entry');
  await pressButton('Activity, Choose');
  await selectOption('Coding');
  await pickDate('Start', '2027-01-21T09:00');
  await pickDate('End', '2027-01-21T10:30');
  await pressButton('Save entry');

  expect(
    await screen.findByRole('button', { name: 'Coding, A, 9:00 AM, 1h 30m, $75.00' }),
  ).toBeOnTheScreen();
});

describe('after a project’s rate changes from 50 to 80', () => {
  beforeEach(async () => {
    const project = buildProject({ name: 'A', hourlyRateMinor: 5000 });
    const activity = buildActivity();
    const timeEntries = [buildTimeEntry(project, activity, { rateSnapshotMinor: 5000 })];
    await renderApp({
      url: '/time',
      records: { projects: [project], activities: [activity], timeEntries },
    });
    await act(() => router.push(`/project?id=${project.id}`));
    await fillField('Hourly rate', '80');
    await pressButton('Save project');
    await pressButton('Keep past entries');
  });

  test('acceptance 10: an old entry’s cost is still based on 50', async () => {
    await pressButton(/^Coding, A, /);

    expect(screen.getByText('$50.00 at $50 an hour')).toBeOnTheScreen();
  });

  test('acceptance 10: editing the old entry’s note keeps its cost', async () => {
    await pressButton(/^Coding, A, /);
    await fillField('Note', 'Edited');
    await pressButton('Save entry');

    expect(await screen.findByRole('button', { name: /^Edited, .*\$50\.00$/ })).toBeOnTheScreen();
  });

  test('acceptance 10: a new entry’s cost is based on 80', async () => {
    await pressButton('New entry');

    expect(screen.getByText('$80.00 at $80 an hour')).toBeOnTheScreen();
  });
});
