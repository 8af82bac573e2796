import type { Activity } from './activity';
import type { DeepWorkSession } from './deepWork';
import type { Project } from './project';
import type { RecurringRule } from './recurringRule';
import type { Release } from './release';
import type { TimeEntry } from './timeEntry';
import type { Transaction } from './transaction';

/** Every kind of record in the database. */
export interface Records {
  projects: Project[];
  activities: Activity[];
  deepWorkSessions: DeepWorkSession[];
  timeEntries: TimeEntry[];
  recurringRules: RecurringRule[];
  transactions: Transaction[];
  releases: Release[];
}
