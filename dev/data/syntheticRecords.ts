import { HOUR_MS } from '@/constants/time';
import { getCalendarDate } from '@/domain/calendarDate';
import type { Records } from '@/domain/records';

import { createRandom } from './random';
import { RecordsBuilder } from './RecordsBuilder';
import { SAMPLE_RATE_MINOR } from './sampleRecords';

const DATASETS = {
  typical: {
    entryCount: 10_000,
    transactionCount: 2000,
    projectCount: 12,
    activityCount: 10,
    yearCount: 5,
  },
  large: {
    entryCount: 100_000,
    transactionCount: 20_000,
    projectCount: 40,
    activityCount: 30,
    yearCount: 10,
  },
};

export type DatasetName = keyof typeof DATASETS;

const YEAR_MS = 365 * 24 * HOUR_MS;
const RELEASES_PER_PROJECT_YEAR = 4;
const CATEGORIES = ['Hosting', 'Software', 'Domains', 'Marketing', 'Fees', 'Hardware', ''];
const NOTE_VERBS = ['Fix', 'Review', 'Design', 'Measure', 'Rewrite', 'Überarbeiten', 'Plan'];
const NOTE_NOUNS = [
  'onboarding',
  'search',
  'billing',
  'the landing page',
  'sync',
  'écran',
  'export',
];

/** Returns the benchmark data set `name`, spread evenly over the years before `nowMs`. */
export function createSyntheticRecords(name: DatasetName, seed: number, nowMs: number): Records {
  const { entryCount, transactionCount, projectCount, activityCount, yearCount } = DATASETS[name];
  const random = createRandom(seed);
  const builder = new RecordsBuilder(random, SAMPLE_RATE_MINOR);
  const spanMs = yearCount * YEAR_MS;
  const firstMs = nowMs - spanMs - 2 * HOUR_MS;

  const createNote = (): string => `${random.pickItem(NOTE_VERBS)} ${random.pickItem(NOTE_NOUNS)}`;
  const listInstants = (count: number): number[] =>
    Array.from({ length: count }, (_, index) =>
      Math.floor(firstMs + ((index + random.nextFraction()) * spanMs) / count),
    );

  const activities = Array.from({ length: activityCount }, (_, index) =>
    builder.addActivity(`Activity ${index + 1}`),
  );
  const projects = Array.from({ length: projectCount }, (_, index) =>
    builder.addProject({
      name: `Project ${index + 1}`,
      hourlyRateMinor: index % 3 === 0 ? random.nextInteger(2000, 15_000) : null,
      monthlyBudgetMinutes: index % 2 === 0 ? 20 * 60 : null,
      status: index % 8 === 7 ? 'archived' : 'active',
      createdAtMs: firstMs,
    }),
  );

  for (const startMs of listInstants(entryCount)) {
    builder.addEntry({
      project: random.pickItem(projects),
      activity: random.pickItem(activities),
      startMs,
      minutes: random.nextInteger(5, 60),
      note: random.nextFraction() < 0.7 ? createNote() : '',
      isDeepWork: random.nextFraction() < 0.05,
    });
  }
  for (const instantMs of listInstants(transactionCount)) {
    const isIncome = random.nextFraction() < 0.35;
    const shareCount = isIncome ? 1 : random.pickItem([1, 1, 1, 2, 3, 4]);
    builder.addTransaction(getCalendarDate(instantMs), {
      type: isIncome ? 'income' : 'expense',
      amountMinor: random.nextInteger(100, isIncome ? 180_000 : 20_000),
      category: isIncome ? 'Sales' : random.pickItem(CATEGORIES),
      note: createNote(),
      projects: [...new Set(Array.from({ length: shareCount }, () => random.pickItem(projects)))],
    });
  }
  for (const project of projects) {
    listInstants(yearCount * RELEASES_PER_PROJECT_YEAR).forEach((instantMs, index) => {
      builder.addRelease(project, {
        version: `1.${index}`,
        shippedOn: getCalendarDate(instantMs),
        whatShipped: createNote(),
        why: '',
      });
    });
  }
  return builder.records;
}
