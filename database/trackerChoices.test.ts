import { HOUR_MS } from '@/constants/time';
import type { Activity } from '@/domain/activity';
import type { Project } from '@/domain/project';
import type { Records } from '@/domain/records';
import { buildProject, buildTimeEntry } from '@/test/builders';
import { createTestContext } from '@/test/testContext';
import { CODING, DESIGN, INKWELL, TRACKER_OPTIONS, TRAILMARK } from '@/test/trackerFixtures';

import { loadTrackerChoices } from './trackerChoices';

function buildPastEntry(project: Project, activity: Activity, hoursAgo: number) {
  return buildTimeEntry(project, activity, { startMs: Date.now() - hoursAgo * HOUR_MS });
}

async function queryProjects(records: Partial<Records>, firstProjectId: string | null = null) {
  const context = await createTestContext({ records: { ...TRACKER_OPTIONS.records, ...records } });
  const choices = await context.database.read((reader) =>
    loadTrackerChoices(reader, firstProjectId),
  );
  return choices.projects;
}

test('the project with the most recent entry comes first', async () => {
  const projects = await queryProjects({ timeEntries: [buildPastEntry(TRAILMARK, CODING, 2)] });

  expect(projects.map(({ name }) => name)).toEqual(['Trailmark', 'Inkwell']);
});

test('firstProjectId precedes a project with a more recent entry', async () => {
  const timeEntries = [buildPastEntry(INKWELL, CODING, 2)];

  const projects = await queryProjects({ timeEntries }, TRAILMARK.id);

  expect(projects.map(({ name }) => name)).toEqual(['Trailmark', 'Inkwell']);
});

test('an archived project is not listed', async () => {
  expect(await queryProjects({ projects: [buildProject({ status: 'archived' })] })).toEqual([]);
});

test('lastActivityId is the activity of the project’s latest entry', async () => {
  const timeEntries = [buildPastEntry(INKWELL, DESIGN, 2), buildPastEntry(INKWELL, CODING, 5)];

  const projects = await queryProjects({ timeEntries });

  expect(projects.map(({ lastActivityId }) => lastActivityId)).toEqual([DESIGN.id, null]);
});

test('lastActivityId skips an archived activity', async () => {
  const [project] = await queryProjects({
    activities: [CODING, { ...DESIGN, archived: true }],
    timeEntries: [buildPastEntry(INKWELL, DESIGN, 2), buildPastEntry(INKWELL, CODING, 5)],
  });

  expect(project?.lastActivityId).toBe(CODING.id);
});
