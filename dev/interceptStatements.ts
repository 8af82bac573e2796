import type { DatabaseDriver } from '@/types/database';

/** Returns a driver that calls `onStatement` before each statement. A throw fails the statement. */
export function interceptStatements(
  driver: DatabaseDriver,
  onStatement: (sql: string) => void,
): DatabaseDriver {
  return {
    deleteFile: () => driver.deleteFile(),
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        close: () => connection.close(),
        async getAll(sql, parameters) {
          onStatement(sql);
          return connection.getAll(sql, parameters);
        },
        async run(sql, parameters) {
          onStatement(sql);
          return connection.run(sql, parameters);
        },
        async executeScript(sql) {
          onStatement(sql);
          return connection.executeScript(sql);
        },
      };
    },
  };
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE)\b/.test(sql);
}
