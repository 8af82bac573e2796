import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/constants/time';
import type { Activity } from '@/domain/activity';
import { type ProjectShare, splitSharesEqually } from '@/domain/allocation';
import { getCalendarDate } from '@/domain/calendarDate';
import type { DeepWorkSession } from '@/domain/deepWork';
import type { Project } from '@/domain/project';
import type { RecurringRule } from '@/domain/recurringRule';
import type { Release } from '@/domain/release';
import type { TimeEntry } from '@/domain/timeEntry';
import type { Transaction } from '@/domain/transaction';

/** Shares in the order of the projects. Defaults to an equal split. */
interface SplitOverride {
  sharesBp?: number[];
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    name: 'Inkwell',
    color: '#2A6FC0',
    hourlyRateMinor: null,
    monthlyBudgetMinutes: null,
    status: 'active',
    createdAtMs: Date.UTC(2026, 0, 1),
    updatedAtMs: Date.UTC(2026, 0, 1),
    ...overrides,
  };
}

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return { id: randomUUID(), name: 'Coding', archived: false, ...overrides };
}

/** Defaults to one hour at 50.00 that ended an hour ago. */
export function buildTimeEntry(
  project: Project,
  activity: Activity,
  overrides: Partial<TimeEntry> = {},
): TimeEntry {
  const startMs = overrides.startMs ?? Date.now() - 2 * HOUR_MS;
  return {
    id: randomUUID(),
    projectId: project.id,
    activityId: activity.id,
    startMs,
    endMs: startMs + HOUR_MS,
    pausedMs: 0,
    source: 'manual',
    rateSnapshotMinor: 5000,
    note: '',
    deepWorkId: null,
    ...overrides,
  };
}

/** Defaults to a running 50-minute session that starts now. */
export function buildSession(
  project: Project,
  activity: Activity,
  overrides: Partial<DeepWorkSession> = {},
): DeepWorkSession {
  return {
    id: randomUUID(),
    projectId: project.id,
    activityId: activity.id,
    plannedMinutes: 50,
    startedAtMs: Date.now(),
    pausedMs: 0,
    pausedAtMs: null,
    state: 'running',
    blockingRequested: false,
    blockingApplied: false,
    ...overrides,
  };
}

export function buildShares(
  projects: Project[],
  sharesBp = splitSharesEqually(projects.length),
): ProjectShare[] {
  return projects.map(({ id }, index) => ({ projectId: id, shareBp: sharesBp[index] ?? 0 }));
}

/** Defaults to an expense of 100.00 dated today. */
export function buildTransaction(
  projects: Project[],
  { sharesBp, ...overrides }: Partial<Transaction> & SplitOverride = {},
): Transaction {
  return {
    id: randomUUID(),
    type: 'expense',
    amountMinor: 10_000,
    category: '',
    note: '',
    date: getCalendarDate(Date.now()),
    allocations: buildShares(projects, sharesBp).map((share) => ({ id: randomUUID(), ...share })),
    recurringRuleId: null,
    createdAtMs: Date.now(),
    ...overrides,
  };
}

/** Defaults to a monthly expense of 100.00 whose first occurrence is due today. */
export function buildRecurringRule(
  projects: Project[],
  { sharesBp, ...overrides }: Partial<RecurringRule> & SplitOverride = {},
): RecurringRule {
  return {
    id: randomUUID(),
    type: 'expense',
    amountMinor: 10_000,
    category: '',
    note: '',
    frequency: 'monthly',
    startDate: getCalendarDate(Date.now()),
    lastOccurrenceDate: null,
    shares: buildShares(projects, sharesBp),
    createdAtMs: Date.now(),
    ...overrides,
  };
}

export function buildRelease(project: Project, overrides: Partial<Release> = {}): Release {
  return {
    id: randomUUID(),
    projectId: project.id,
    version: '1.0',
    shippedOn: getCalendarDate(Date.now()),
    whatShipped: 'First release',
    why: '',
    createdAtMs: Date.now(),
    ...overrides,
  };
}
