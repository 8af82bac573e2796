export type SqlValue = string | number | null;

/** Positional values for `?` placeholders, or named values for `$name` placeholders. */
export type SqlParameters = SqlValue[] | Record<`$${string}`, SqlValue>;

export interface SqlReader {
  getAll<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlParameters): Promise<number>;
}

export interface DatabaseConnection extends SqlWriter {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** Access to the app's SQLite file in one environment. */
export interface DatabaseDriver {
  openConnection(): Promise<DatabaseConnection>;
  /** Deletes the file if it exists. Every connection must be closed first. */
  deleteFile(): Promise<void>;
}

/**
 * One connection behind a queue. Calls run one at a time, so a `work` callback must use the reader
 * or writer that it receives: calling the database from inside it deadlocks.
 */
export interface Database {
  /** Opens and migrates the file. On failure the file is closed and unchanged. */
  open(): Promise<void>;
  close(): Promise<void>;
  /** Deletes the file and opens an empty one. Also works after `open` has failed. */
  recreate(): Promise<void>;
  /** Runs queries with no write between them. */
  read<Result>(work: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Runs `work` in one transaction, which is rolled back if `work` throws. */
  write<Result>(work: (writer: SqlWriter) => Promise<Result>): Promise<Result>;
  /** Returns a counter that increases with each committed change. */
  getRevision: () => number;
  /** Calls `listener` after each committed change. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
