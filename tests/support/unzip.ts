import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function runUnzip(...options) {
  return execFileSync('unzip', options, {
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}

/** What `unzip` extracts: each file's bytes by its path, and null for a folder, whose path ends with a slash. */
export function unzipped(zipBytes) {
  const directory = mkdtempSync(join(tmpdir(), 'unzip-'));
  try {
    const [archive, output] = [join(directory, 'a.zip'), join(directory, 'out')];
    writeFileSync(archive, zipBytes);
    runUnzip('-q', archive, '-d', output);
    return Object.fromEntries(
      readdirSync(output, { recursive: true }).map((path) =>
        statSync(join(output, path)).isDirectory()
          ? [`${path}/`, null]
          : [path, readFileSync(join(output, path))],
      ),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
