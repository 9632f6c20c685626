import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { Faults } from './faults';

const WRITES = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT)/;
let sqlite;

/** Real SQLite in memory, behind the app's Database interface. `isFull` says when the disk has no room for its log. */
export async function openMemoryDatabase({
  faults = new Faults(),
  bytes = undefined,
  isFull = () => false,
} = {}) {
  sqlite ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  const connection = new (await sqlite).Database(bytes);
  const beforeStatement = (sql) => {
    if (!WRITES.test(sql)) return;
    faults.beforeWrite();
    // A transaction that has written nothing commits without needing room.
    if (sql !== 'COMMIT' && isFull()) throw new Error('database or disk is full');
  };
  return {
    connection,
    async execute(sql) {
      beforeStatement(sql);
      connection.exec(sql);
    },
    async query(sql, values = []) {
      beforeStatement(sql);
      const statement = connection.prepare(sql, values);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
