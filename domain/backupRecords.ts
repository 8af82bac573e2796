import { z } from 'zod';

import { activitySchema } from './activity';
import { describeSchemaError } from './backup';
import { deepWorkSessionSchema } from './deepWork';
import { projectSchema } from './project';
import { mapRecordKinds, type RecordKind } from './recordKinds';
import type { Records } from './records';
import { recurringRuleSchema } from './recurringRule';
import { releaseSchema } from './release';
import { normalizeName } from './text';
import { timeEntrySchema } from './timeEntry';
import { transactionSchema } from './transaction';
import { ValidationError } from './validation';

type RecordByKind = { [Kind in RecordKind]: Records[Kind][number] };

const RECORD_NOUNS: Record<RecordKind, string> = {
  projects: 'project',
  activities: 'activity',
  deepWorkSessions: 'Deep Work session',
  timeEntries: 'time entry',
  recurringRules: 'recurring rule',
  transactions: 'transaction',
  releases: 'release',
};

const endedSessionSchema = deepWorkSessionSchema.extend({
  state: z.enum(['completed', 'ended_early'], 'The session must have ended'),
  pausedAtMs: z.null('The session must have ended'),
});

const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordByKind[Kind]> } = {
  projects: projectSchema,
  activities: activitySchema,
  deepWorkSessions: endedSessionSchema,
  timeEntries: timeEntrySchema,
  recurringRules: recurringRuleSchema,
  transactions: transactionSchema,
  releases: releaseSchema,
};

/** Validates a backup's records incrementally: schemas, duplicates and references. */
export class BackupRecordValidator {
  /** The records that have passed so far. */
  readonly records: { [Kind in RecordKind]: RecordByKind[Kind][] } = mapRecordKinds(() => []);

  private currentKind: RecordKind = 'projects';
  private readonly ids = mapRecordKinds(() => new Set<string>());
  private readonly activityNames = new Set<string>();
  private readonly loggedSessionIds = new Set<string>();
  private readonly allocationIds = new Set<string>();

  private readonly relationChecks: { [Kind in RecordKind]: (record: RecordByKind[Kind]) => void } =
    {
      projects: () => undefined,
      activities: ({ name }) =>
        this.addUniqueValue(this.activityNames, normalizeName(name), 'name'),
      deepWorkSessions: ({ projectId, activityId }) => {
        this.assertReference('projects', projectId);
        this.assertReference('activities', activityId);
      },
      timeEntries: ({ projectId, activityId, deepWorkId }) => {
        this.assertReference('projects', projectId);
        this.assertReference('activities', activityId);
        if (deepWorkId === null) return;
        this.assertReference('deepWorkSessions', deepWorkId);
        this.addUniqueValue(this.loggedSessionIds, deepWorkId, RECORD_NOUNS.deepWorkSessions);
      },
      recurringRules: ({ shares }) => {
        for (const { projectId } of shares) this.assertReference('projects', projectId);
      },
      transactions: ({ allocations, recurringRuleId }) => {
        if (recurringRuleId !== null) this.assertReference('recurringRules', recurringRuleId);
        for (const { id, projectId } of allocations) {
          this.assertReference('projects', projectId);
          this.addUniqueValue(this.allocationIds, id, 'allocation id');
        }
      },
      releases: ({ projectId }) => this.assertReference('projects', projectId),
    };

  /**
   * Appends `values` to `records`, or throws a ValidationError that names the first invalid one.
   * Kinds must be added in the order of `RECORD_KINDS`.
   */
  addRecords<Kind extends RecordKind>(kind: Kind, values: unknown[]): void {
    this.currentKind = kind;
    const schema = RECORD_SCHEMAS[kind];
    for (const value of values) {
      const result = schema.safeParse(value);
      if (!result.success) this.rejectRecord(describeSchemaError(result.error));
      this.addUniqueValue(this.ids[kind], result.data.id, 'id');
      this.relationChecks[kind](result.data);
      this.records[kind].push(result.data);
    }
  }

  private assertReference(kind: RecordKind, id: string): void {
    if (!this.ids[kind].has(id)) this.rejectRecord(`refers to a missing ${RECORD_NOUNS[kind]}`);
  }

  private addUniqueValue(values: Set<string>, value: string, label: string): void {
    if (values.has(value)) this.rejectRecord(`has the same ${label} as an earlier one`);
    values.add(value);
  }

  private rejectRecord(predicate: string): never {
    const recordNumber = this.records[this.currentKind].length + 1;
    throw new ValidationError(
      `This backup is inconsistent: ${RECORD_NOUNS[this.currentKind]} ${recordNumber} ${predicate}.`,
    );
  }
}
