import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** One SQLite connection. Calls must not overlap. */
export interface Database {
  /** Runs statements that take no values. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
}

let opened: Database | undefined;

/**
 * Opens the connection once, however often start-up is retried. A second handle would share the native
 * connection, and Android closes that as soon as either handle is garbage collected.
 */
export async function openDatabase(): Promise<Database> {
  opened ??= await connect();
  return opened;
}

async function connect(): Promise<Database> {
  const connection = await openDatabaseAsync('library.db');
  // Preparing and finalising each cost a trip to another thread, so statements are kept.
  const statements = new Map<string, SQLiteStatement>();
  return {
    execute: (sql) => connection.execAsync(sql),
    async query<Row>(sql: string, values: readonly SqlValue[] = []) {
      const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        return await (await statement.executeAsync<Row>([...values])).getAllAsync();
      } catch (error) {
        // SQLite repeats a failed statement's error when it is next reset or finalised.
        statements.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
