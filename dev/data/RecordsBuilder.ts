import { MINUTE_MS } from '@/constants/time';
import type { Activity } from '@/domain/activity';
import { splitSharesEqually } from '@/domain/allocation';
import { getDayStart } from '@/domain/calendarDate';
import { getEffectiveRate, type Project, selectProjectColor } from '@/domain/project';
import type { Records } from '@/domain/records';
import type { Release } from '@/domain/release';
import type { Transaction } from '@/domain/transaction';

import type { Random } from './random';

interface EntryOptions {
  project: Project;
  activity: Activity;
  startMs: number;
  minutes: number;
  note: string;
  isDeepWork?: boolean;
}

type TransactionOptions = Pick<Transaction, 'type' | 'amountMinor' | 'category' | 'note'> & {
  /** The amount is split equally. */
  projects: Project[];
};

/** Collects consistent records for a scenario or a benchmark. */
export class RecordsBuilder {
  readonly records: Records = {
    projects: [],
    activities: [],
    deepWorkSessions: [],
    timeEntries: [],
    recurringRules: [],
    transactions: [],
    releases: [],
  };

  constructor(
    private readonly random: Random,
    private readonly defaultHourlyRateMinor: number,
  ) {}

  addProject(fields: Partial<Project> & Pick<Project, 'name' | 'createdAtMs'>): Project {
    const project: Project = {
      id: this.random.nextUuid(),
      color: selectProjectColor(this.records.projects.map(({ color }) => color)),
      hourlyRateMinor: null,
      monthlyBudgetMinutes: null,
      status: 'active',
      updatedAtMs: fields.createdAtMs,
      ...fields,
    };
    this.records.projects.push(project);
    return project;
  }

  addActivity(name: string): Activity {
    const activity = { id: this.random.nextUuid(), name, archived: false };
    this.records.activities.push(activity);
    return activity;
  }

  addEntry({ project, activity, startMs, minutes, note, isDeepWork = false }: EntryOptions): void {
    const references = { projectId: project.id, activityId: activity.id };
    const deepWorkId = isDeepWork ? this.random.nextUuid() : null;
    if (deepWorkId) {
      this.records.deepWorkSessions.push({
        id: deepWorkId,
        ...references,
        plannedMinutes: minutes,
        startedAtMs: startMs,
        pausedMs: 0,
        pausedAtMs: null,
        state: 'completed',
        blockingRequested: false,
        blockingApplied: false,
      });
    }
    const { defaultHourlyRateMinor } = this;
    this.records.timeEntries.push({
      id: this.random.nextUuid(),
      ...references,
      startMs,
      endMs: startMs + minutes * MINUTE_MS,
      pausedMs: 0,
      source: isDeepWork ? 'deepwork' : 'timer',
      rateSnapshotMinor: getEffectiveRate(project, { defaultHourlyRateMinor }),
      note,
      deepWorkId,
    });
  }

  addTransaction(date: string, { projects, ...fields }: TransactionOptions): Transaction {
    const sharesBp = splitSharesEqually(projects.length);
    const transaction: Transaction = {
      id: this.random.nextUuid(),
      ...fields,
      date,
      allocations: projects.map((project, index) => ({
        id: this.random.nextUuid(),
        projectId: project.id,
        shareBp: sharesBp[index] ?? 0,
      })),
      recurringRuleId: null,
      createdAtMs: getDayStart(date).getTime() + this.records.transactions.length,
    };
    this.records.transactions.push(transaction);
    return transaction;
  }

  /** Adds a monthly rule and its occurrences on `dates`, which must be consecutive and ascending. */
  addMonthlyRule(dates: string[], options: TransactionOptions): void {
    const transactions = dates.map((date) => this.addTransaction(date, options));
    const [first] = transactions;
    if (!first) return;
    const id = this.random.nextUuid();
    transactions.forEach((transaction) => (transaction.recurringRuleId = id));
    this.records.recurringRules.push({
      id,
      type: first.type,
      amountMinor: first.amountMinor,
      category: first.category,
      note: first.note,
      frequency: 'monthly',
      startDate: first.date,
      lastOccurrenceDate: dates.at(-1) ?? null,
      shares: first.allocations.map(({ projectId, shareBp }) => ({ projectId, shareBp })),
      createdAtMs: first.createdAtMs,
    });
  }

  addRelease(project: Project, fields: Omit<Release, 'id' | 'projectId' | 'createdAtMs'>): void {
    this.records.releases.push({
      id: this.random.nextUuid(),
      projectId: project.id,
      ...fields,
      createdAtMs: getDayStart(fields.shippedOn).getTime(),
    });
  }
}
