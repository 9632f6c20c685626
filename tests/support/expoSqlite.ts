// A stand-in for the native half of expo-sqlite, on real SQLite, under the library's own JavaScript. As in its Swift
// and Kotlin, a run steps once, the other rows are asked for later, and finalising repeats the last failure.
import { openMemoryDatabase } from './memoryDatabase';

class NativeStatement {
  statement;
  failure = null;

  step() {
    try {
      return this.statement.step();
    } catch (error) {
      this.failure = new Error(`Error code: ${error.message}`);
      throw this.failure;
    }
  }

  async runAsync(database, values) {
    this.failure = null;
    this.statement.reset();
    this.statement.bind(Object.values(values));
    const firstRowValues = this.step() ? this.statement.get() : [];
    return { lastInsertRowId: 0, changes: database.connection.getRowsModified(), firstRowValues };
  }

  async getAllAsync() {
    const rows = [];
    while (this.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
    if (this.failure) throw this.failure;
  }
}

class NativeDatabase {
  connection;

  async initAsync() {
    ({ connection: this.connection } = await openMemoryDatabase());
  }

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }
}

export const nativeSqlite = {
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
