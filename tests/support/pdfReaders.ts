import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// What Poppler and qpdf find in a PDF. `pdf` is a path or bytes.

export const bytesOf = (pdf) => (typeof pdf === 'string' ? readFileSync(pdf) : Buffer.from(pdf));

/** Runs a program on the PDF. `argumentsFor` gets the file's path. */
export function runOn(pdf, program, argumentsFor) {
  const directory = mkdtempSync(join(tmpdir(), 'reader-'));
  try {
    const path = join(directory, 'input.pdf');
    writeFileSync(path, bytesOf(pdf));
    const { error, status, stdout } = spawnSync(program, argumentsFor(path), { maxBuffer: 2 ** 30 });
    if (error) throw error;
    return { status, output: stdout };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** One string for each page. */
export function pageTexts(pdf) {
  return runOn(pdf, 'pdftotext', (path) => ['-cropbox', path, '-'])
    .output.toString()
    .split('\f')
    .slice(0, -1);
}

/** 0 for a sound file, 1 with warnings and 2 with errors. An output must rate no higher than its input. */
export function damageOf(pdf) {
  const { status } = runOn(pdf, 'qpdf', (path) => ['--check', path]);
  return { 0: 0, 3: 1 }[status] ?? 2;
}

/** qpdf's account of the file under these keys, such as "pages", "outlines" or "acroform". */
export function structureOf(pdf, ...keys) {
  const options = keys.map((key) => `--json-key=${key}`);
  return JSON.parse(runOn(pdf, 'qpdf', (path) => ['--json', ...options, path]).output.toString());
}

/** Whether any string or decoded stream, in use or not, holds the text: plain or UTF-16, raw or as hex. */
export function holdsText(pdf, text) {
  const options = [
    '--qdf',
    '--object-streams=disable',
    '--preserve-unreferenced',
    '--decode-level=specialized',
  ];
  const decoded = runOn(pdf, 'qpdf', (path) => [...options, path, '-']).output;
  if (decoded.length === 0) throw new Error('qpdf could not read the file');
  const everything = Buffer.concat([decoded, bytesOf(pdf)]);
  return [Buffer.from(text, 'latin1'), Buffer.from(text, 'utf16le').swap16()]
    .flatMap((bytes) => [bytes, bytes.toString('hex'), bytes.toString('hex').toUpperCase()])
    .some((form) => everything.includes(form));
}
