import { interceptStatements, isWriteStatement } from '@/dev/interceptStatements';
import { createNodeSqliteDriver } from '@/dev/node/nodeSqliteDriver';
import type { DatabaseConnection, DatabaseDriver } from '@/types/database';

/** Real SQLite with a statement log and fault injection. */
export class TestDatabaseDriver implements DatabaseDriver {
  /** Every statement attempted so far. */
  readonly statements: string[] = [];
  /** A statement for which this returns true throws instead of running. */
  shouldFail: (sql: string) => boolean = () => false;
  private readonly driver: DatabaseDriver;

  constructor(filePath = ':memory:') {
    this.driver = interceptStatements(createNodeSqliteDriver(filePath), (sql) => {
      this.statements.push(sql);
      if (this.shouldFail(sql)) throw new Error('Injected failure: database or disk is full');
    });
  }

  openConnection(): Promise<DatabaseConnection> {
    return this.driver.openConnection();
  }

  deleteFile(): Promise<void> {
    return this.driver.deleteFile();
  }

  failWrites(): void {
    this.shouldFail = isWriteStatement;
  }

  /** Fails one statement. An `offset` of 0 is the next statement. */
  failStatementAt(offset: number): void {
    const failingCount = this.statements.length + offset + 1;
    this.shouldFail = () => this.statements.length === failingCount;
  }

  clearFailure(): void {
    this.shouldFail = () => false;
  }
}
