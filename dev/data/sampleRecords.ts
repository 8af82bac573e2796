import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { addCalendarDays, getCalendarDate, getDayStart } from '@/domain/calendarDate';
import type { Project } from '@/domain/project';
import type { Records } from '@/domain/records';
import { isWeekend } from 'date-fns/isWeekend';

import { createRandom, type Random } from './random';
import { RecordsBuilder } from './RecordsBuilder';
import {
  SAMPLE_ACTIVITY_NAMES,
  SAMPLE_PROJECTS,
  SAMPLE_PURCHASES,
  type SampleProject,
} from './sampleProjects';

export const SAMPLE_RATE_MINOR = 5000;

const DAY_COUNT = 365;
const DEEP_WORK_MINUTES = 50;

interface Sample {
  builder: RecordsBuilder;
  random: Random;
  /** Every date of the year that ends today, ascending. */
  dates: string[];
  projects: (SampleProject & { record: Project })[];
}

function listMonthlyDates({ dates }: Sample, dayOfMonth: number): string[] {
  return dates.filter((date) => getDayStart(date).getDate() === dayOfMonth);
}

function addEntries({ builder, random, dates, projects }: Sample, nowMs: number): void {
  const activities = SAMPLE_ACTIVITY_NAMES.map((name) => builder.addActivity(name));
  const weightedProjects = projects.flatMap((project) =>
    Array.from({ length: project.entryWeight }, () => project),
  );
  for (const [dateIndex, date] of dates.entries()) {
    const isRecent = dateIndex >= dates.length - 4;
    if (isWeekend(getDayStart(date)) && !isRecent) continue;
    let startMs = getDayStart(date).getTime() + 9 * HOUR_MS;
    const entryCount = isRecent ? 3 : random.nextInteger(1, 3);
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
      const { record: project, tasks } = random.pickItem(weightedProjects);
      const [activityName, note] = random.pickItem(tasks);
      const activity = activities.find(({ name }) => name === activityName);
      const minutes = random.pickItem([30, 45, DEEP_WORK_MINUTES, 60, 90, 150]);
      if (!activity || startMs + minutes * MINUTE_MS > nowMs) break;
      const isDeepWork = minutes === DEEP_WORK_MINUTES;
      builder.addEntry({ project, activity, startMs, minutes, note, isDeepWork });
      const overlapsNext = dateIndex === dates.length - 3 && entryIndex === 0;
      startMs += (minutes + (overlapsNext ? -15 : random.pickItem([15, 30, 70]))) * MINUTE_MS;
    }
  }
}

function addIncome(sample: Sample): void {
  for (const { record, payout } of sample.projects) {
    const dates = sample.dates.filter((date) => getDayStart(date).getDay() === payout.weekday);
    const weeklyGrowth = (payout.lastAmount - payout.firstAmount) / (dates.length - 1);
    dates.forEach((date, weekIndex) => {
      const trendAmount = payout.firstAmount + weeklyGrowth * weekIndex;
      sample.builder.addTransaction(date, {
        type: 'income',
        amountMinor: Math.round(trendAmount * (0.88 + sample.random.nextFraction() / 4)) * 100,
        category: 'Sales',
        note: payout.note,
        projects: [record],
      });
    });
  }
}

function addExpenses(sample: Sample): void {
  const { builder, random, dates } = sample;
  const { projects } = builder.records;
  builder.addMonthlyRule(listMonthlyDates(sample, 3), {
    type: 'expense',
    amountMinor: 10_000,
    category: 'Hosting',
    note: 'Shared server',
    projects: projects.slice(0, 3),
  });
  builder.addMonthlyRule(listMonthlyDates(sample, 8), {
    type: 'expense',
    amountMinor: 1600,
    category: 'Software',
    note: 'Design tool',
    projects,
  });
  for (const date of dates.filter((_, dateIndex) => dateIndex % 11 === 0)) {
    const purchase = random.pickItem(SAMPLE_PURCHASES);
    builder.addTransaction(date, {
      type: 'expense',
      ...purchase,
      projects: [random.pickItem(projects)],
    });
  }
}

/** Returns a year of four projects that ends at `nowMs`. */
export function createSampleRecords(nowMs: number): Records {
  const random = createRandom(21);
  const builder = new RecordsBuilder(random, SAMPLE_RATE_MINOR);
  const today = getCalendarDate(nowMs);
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index + 1 - DAY_COUNT),
  );
  const createdAtMs = getDayStart(today, -DAY_COUNT).getTime();
  const projects = SAMPLE_PROJECTS.map((project) => ({
    ...project,
    record: builder.addProject({
      name: project.name,
      monthlyBudgetMinutes: project.monthlyBudgetHours * 60,
      createdAtMs,
    }),
  }));

  const sample = { builder, random, dates, projects };
  addEntries(sample, nowMs);
  addIncome(sample);
  addExpenses(sample);
  for (const { record, releases } of projects) {
    for (const [daysAgo, version, whatShipped, why] of releases) {
      builder.addRelease(record, {
        version,
        shippedOn: addCalendarDays(today, -daysAgo),
        whatShipped,
        why,
      });
    }
  }
  return builder.records;
}
