import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const manifest = join(process.env.PDF_CORPUS_DIR ?? '', 'manifest.json');

/** The manifest's PDFs, each with its `path`. Empty when PDF_CORPUS_DIR names no corpus. */
export const corpusPdfs =
  process.env.PDF_CORPUS_DIR && existsSync(manifest)
    ? JSON.parse(readFileSync(manifest, 'utf8'))
        .filter(({ file }) => file.endsWith('.pdf'))
        .map((entry) => ({ ...entry, path: join(process.env.PDF_CORPUS_DIR, entry.file) }))
    : [];
