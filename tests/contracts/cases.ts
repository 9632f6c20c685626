// What every version of a platform interface must do. A case is given one platform, and returns plain data,
// so that it can run in Jest or in a browser page and be judged outside.
import { writeFile } from '@/platform/fileStore';

const bytesOf = (text) => new TextEncoder().encode(text);
const textOf = (bytes) => new TextDecoder().decode(bytes);
const failureOf = (work) =>
  work.then(
    () => null,
    (error) => String(error.message),
  );
const fails = async (work) => (await failureOf(work)) !== null;

const AWKWARD_NAME = "Tax [2024] 50% #1 & 'é' 税.pdf";
const AWKWARD_TEXT = `Zoë's "税" 🙂'); DROP TABLE t; --`;

/** What the person chooses whenever the picker opens. */
export const OFFERED = [
  { name: AWKWARD_NAME, text: '%PDF-1.7' },
  { name: 'empty.pdf', text: '' },
];

const fileStore = {
  'joins chunks, and reads in ranges that stop at the end': {
    async run({ files }) {
      const writer = await files.create('ranges/a');
      await writer.write(bytesOf('abc'));
      await writer.write(bytesOf('--def--').subarray(2, 5));
      await writer.finish();
      const read = async (offset, length) => textOf(await files.read('ranges/a', offset, length));
      return [await files.sizeOf('ranges/a'), await read(1, 3), await read(4, 99), await read(9, 1)];
    },
    expected: [6, 'bcd', 'ef', ''],
  },
  'reads a range as base64 on one line, and fails for a missing file': {
    async run({ files }) {
      await writeFile(files, 'encoded/a', new Uint8Array(100).fill(255).fill(251, 96));
      const read = (offset, length) => files.readBase64('encoded/a', offset, length);
      const isMissed = await fails(files.readBase64('encoded/b', 0, 1));
      return [await read(0, 90), await read(95, 99), await read(100, 1), isMissed];
    },
    expected: ['/'.repeat(120), '//v7+/s=', '', true],
  },
  'shows a file only once it is whole': {
    async run({ files }) {
      const look = async () => [await files.sizeOf('whole/a'), await files.list('whole')];
      const writer = await files.create('whole/a');
      await writer.write(bytesOf('abc'));
      const before = await look();
      await writer.finish();
      return [before, await look()];
    },
    expected: [
      [null, []],
      [3, ['whole/a']],
    ],
  },
  'leaves nothing of an abandoned or removed file': {
    async run({ files }) {
      const writer = await files.create('gone/a');
      await writer.write(bytesOf('half'));
      await writer.abandon();
      await writeFile(files, 'gone/b', bytesOf('whole'));
      for (const path of ['gone/b', 'gone/b', 'nowhere/c']) await files.remove(path);
      return [await files.list('gone'), await files.sizeOf('gone/a'), await files.sizeOf('gone/b')];
    },
    expected: [[], null, null],
  },
  'keeps the old content until a new write is finished': {
    async run({ files }) {
      const read = async () => textOf(await files.read('again/a', 0, 99));
      await writeFile(files, 'again/a', bytesOf('the first'));
      const writer = await files.create('again/a');
      await writer.write(bytesOf('half'));
      await writer.abandon();
      const kept = await read();
      await writeFile(files, 'again/a', bytesOf('second'));
      return [kept, await read()];
    },
    expected: ['the first', 'second'],
  },
  'keeps a finished file when its writer is then abandoned': {
    async run({ files }) {
      const writer = await files.create('late/a');
      await writer.write(bytesOf('abc'));
      await writer.finish();
      await writer.abandon();
      return files.sizeOf('late/a');
    },
    expected: 3,
  },
  'copies into a new directory, apart from the original': {
    async run({ files }) {
      await writeFile(files, 'from/a', bytesOf('abc'));
      await files.copy('from/a', 'to/b');
      await files.remove('from/a');
      return [await files.list('to'), textOf(await files.read('to/b', 0, 99))];
    },
    expected: [['to/b'], 'abc'],
  },
  'fails to read or copy a missing file, and makes none': {
    run: async ({ files }) => [
      await fails(files.read('missing/a', 0, 1)),
      await fails(files.copy('missing/a', 'missing/b')),
      await files.list('missing'),
    ],
    expected: [true, true, []],
  },
  'says that there is room': {
    run: async ({ files }) => (await files.freeBytes()) > 1e6,
    expected: true,
  },
};

const database = {
  'gives back what it was given': {
    async run({ database }) {
      await database.execute('CREATE TABLE kept (text TEXT, time INTEGER, part REAL, none TEXT)');
      const written = await database.query('INSERT INTO kept VALUES (?, ?, ?, ?)', [
        AWKWARD_TEXT,
        Date.UTC(2027, 0, 6),
        0.1,
        null,
      ]);
      return [written, await database.query('SELECT * FROM kept')];
    },
    expected: [[], [{ text: AWKWARD_TEXT, time: Date.UTC(2027, 0, 6), part: 0.1, none: null }]],
  },
  'runs a statement once for each call, with the values of that call': {
    async run({ database }) {
      await database.execute('CREATE TABLE counted (n INTEGER); INSERT INTO counted VALUES (1)');
      for (const n of [2, 3]) await database.query('INSERT INTO counted VALUES (?)', [n]);
      const above = (n) => database.query('SELECT n FROM counted WHERE n > ? ORDER BY n', [n]);
      return [await above(0), await above(3), await above(2)];
    },
    expected: [[{ n: 1 }, { n: 2 }, { n: 3 }], [], [{ n: 3 }]],
  },
  "fails with SQLite's reason, and runs the same statement afterwards": {
    async run({ database }) {
      await database.execute("CREATE TABLE named (name TEXT UNIQUE); INSERT INTO named VALUES ('a')");
      const insert = (name) => database.query('INSERT INTO named VALUES (?)', [name]);
      const reason = await failureOf(insert('a'));
      await insert('b');
      return [
        reason.includes('UNIQUE constraint failed'),
        await fails(database.query('SELECT * FROM nowhere')),
        await database.query('SELECT count(*) AS count FROM named'),
      ];
    },
    expected: [true, true, [{ count: 2 }]],
  },
  'commits or rolls back a transaction whole': {
    async run({ database }) {
      await database.execute('CREATE TABLE steps (name TEXT)');
      for (const ending of ['COMMIT', 'ROLLBACK']) {
        await database.execute('BEGIN IMMEDIATE');
        await database.query('INSERT INTO steps VALUES (?) RETURNING name', [ending]);
        await database.execute(ending);
      }
      return database.query('SELECT name FROM steps');
    },
    expected: [{ name: 'COMMIT' }],
  },
  'takes a list as JSON': {
    run: ({ database }) =>
      database.query('SELECT value FROM json_each(?)', [JSON.stringify([AWKWARD_TEXT, 2])]),
    expected: [{ value: AWKWARD_TEXT }, { value: 2 }],
  },
};

const pickedFiles = {
  'have their names, sizes and bytes, and can be discarded twice': {
    async run({ picker }) {
      const found = [];
      for (const picked of await picker.pickFiles()) {
        const { size, read } = await picked.open();
        found.push([picked.name, picked.size, size, textOf(await read(1, 99))]);
        picked.discard();
        picked.discard();
      }
      return found;
    },
    expected: [
      [AWKWARD_NAME, 8, 8, 'PDF-1.7'],
      ['empty.pdf', 0, 0, ''],
    ],
  },
};

// `received` gives what another app gets when it reads the file after the hand-over has ended.
const outgoingFiles = {
  'a stored file arrives under the given name, and stays stored': {
    async run({ files, share, received }) {
      await writeFile(files, 'shared/a', bytesOf('abc'));
      const handOver = await share.prepareStoredFile('shared/a', AWKWARD_NAME, 'application/pdf');
      await handOver();
      const arrived = await received();
      await share.clearExports();
      return [arrived, await files.sizeOf('shared/a')];
    },
    expected: [{ name: AWKWARD_NAME, text: 'abc' }, 3],
  },
  'a written file arrives whole': {
    async run({ share, received }) {
      const file = await share.createOutgoingFile('Tax 100%.zip', 'application/zip');
      await file.write(bytesOf('ab'));
      await file.write(bytesOf('c'));
      await file.finish();
      await file.handOver();
      return received();
    },
    expected: { name: 'Tax 100%.zip', text: 'abc' },
  },
};

async function storedImage({ files }, path, bytes) {
  await writeFile(files, path, new Uint8Array(bytes));
  return (await files.display(path)).uri;
}

// `png` holds the bytes of a picture of 40 by 20 pixels.
const images = {
  'are made smaller but never larger, and keep their shape': {
    async run(platform) {
      const uri = await storedImage(platform, 'images/a.png', platform.png);
      const sizeAt = async (longSide) => {
        const png = await platform.images.reencodeImage(uri, longSide, 'png');
        const header = new DataView(png.buffer, png.byteOffset);
        return [header.getUint32(16), header.getUint32(20)];
      };
      const picture = await platform.images.loadPicture(uri, 10);
      picture.release();
      return [await sizeAt(10), await sizeAt(400), picture.aspectRatio];
    },
    expected: [[10, 5], [40, 20], 2],
  },
  'are refused when they cannot be decoded': {
    async run(platform) {
      const uri = await storedImage(platform, 'images/b.png', bytesOf('no picture'));
      const { loadPicture, reencodeImage } = platform.images;
      return [await fails(loadPicture(uri, 10)), await fails(reencodeImage(uri, 10, 'png'))];
    },
    expected: [true, true],
  },
};

/** The storage interfaces, which also have a version in memory. */
export const STORAGE = { 'a file store': fileStore, 'a database': database };
export const CONTRACTS = { ...STORAGE, 'picked files': pickedFiles, 'outgoing files': outgoingFiles, images };

export function casesOf(contracts) {
  return Object.entries(contracts).flatMap(([subject, cases]) =>
    Object.entries(cases).map(([name, details]) => ({ title: `${subject}: ${name}`, ...details })),
  );
}
