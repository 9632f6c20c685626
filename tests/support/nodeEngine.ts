import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { stopIfCancelled } from '@/domain/task';
import { perform } from '@/engine/writer/jobs';
import { writeFile } from '@/platform/fileStore';

const embedded = async (name) =>
  new Uint8Array(
    readFileSync(`node_modules/pdfjs-dist/${name.endsWith('.bcmap') ? 'cmaps' : 'standard_fonts'}/${name}`),
  );

/** Node has no canvas, so no image is compressed here. */
const encodeJpeg = async () => new Uint8Array();

/** Runs a writer job in this process on `inputs`, which maps paths to bytes. `written` has the same form. */
export async function performJob(name, input, inputs) {
  const written = {};
  const output = await perform(
    { name, input },
    {
      read: async (path) => new Uint8Array(inputs[path]),
      write: async (path, bytes) => void (written[path] = Buffer.from(bytes)),
      embedded,
      encodeJpeg,
      report() {},
    },
  );
  return { output, written };
}

/**
 * Stands in for `@/services/engine` with the real writer, and Poppler as the reader:
 * `jest.mock('@/services/engine', () => require('../support/nodeEngine').nodeEngine)`, then set its `files`.
 */
export const nodeEngine = {
  startEngine() {},
  files: undefined,
  closePdf() {},
  readAhead: (file) => nodeEngine.runJob('prepareFile', file, [], { report() {} }),
  async inspectPdf(path) {
    const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
    try {
      writeFileSync(join(directory, 'a.pdf'), await readWhole(path));
      const info = execFileSync('pdfinfo', [join(directory, 'a.pdf')], { encoding: 'utf8', stdio: 'pipe' });
      return {
        pageCount: Number(/^Pages:\s+(\d+)/m.exec(info)[1]),
        isProtected: /^Encrypted:\s+yes/m.test(info),
      };
    } finally {
      rmSync(directory, { recursive: true });
    }
  },
  runJob: (name, input, outputPaths, task) =>
    perform(JSON.parse(JSON.stringify({ name, input })), {
      read: readWhole,
      async write(path, bytes) {
        stopIfCancelled(task.signal);
        if (!outputPaths.includes(path)) throw new Error(`The job may not write ${path}`);
        await writeFile(nodeEngine.files, path, bytes);
      },
      embedded,
      encodeJpeg,
      report: task.report,
    }),
};

async function readWhole(path) {
  return new Uint8Array(await nodeEngine.files.read(path, 0, await nodeEngine.files.sizeOf(path)));
}
