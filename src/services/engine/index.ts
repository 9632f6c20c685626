import { toByteArray } from 'base64-js';
import { create } from 'zustand';

import type { EditPlan, PageSource } from '@/domain/editPlan';
import type { PageGeometry, Size } from '@/domain/pageGeometry';
import type { Task } from '@/domain/task';
import type { TextRun } from '@/domain/textRuns';
import type {
  CallOptions,
  JobInput,
  JobName,
  JobOutput,
  JobRequest,
  PdfSummary,
  RenderRequest,
  TextEditCheck,
  TextEditRequest,
} from '@/engine/protocol';
import { files } from '@/platform/files';

import { EngineConnection } from './connection';
import { asRunningJob } from './runningJobs';

export type { Priority, RenderRequest } from '@/engine/protocol';

/** The page that the host keeps loaded. There is none until it is started, nor after a death until the next call. */
export const useEngine = create<{ connection: EngineConnection | null }>(() => ({ connection: null }));

let starts = 0;

function engine(): EngineConnection {
  const running = useEngine.getState().connection;
  if (running) return running;
  const connection = new EngineConnection(++starts, files, () => useEngine.setState({ connection: null }));
  useEngine.setState({ connection });
  return connection;
}

/** Loading the page takes several times as long as opening a document, so it is done before one is tapped. */
export function startEngine(): void {
  engine();
}

/** Throws a Refusal with the reason when the file needs a password or is damaged. The file is not kept open. */
export function inspectPdf(path: string): Promise<PdfSummary> {
  return engine().call('inspect', { path });
}

/** The first page as a JPEG. The file is not kept open. */
export async function renderThumbnail(
  path: string,
  longSidePixels: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const input = { path, longSide: longSidePixels };
  return toByteArray(
    (await engine().call('renderThumbnail', input, { signal, priority: 'background' })).jpeg,
  );
}

export function measurePage(page: PageSource, options?: Partial<CallOptions>): Promise<PageGeometry> {
  return engine().call('measurePage', page, options);
}

/** A page or one tile of it, as an address that an image view can show. */
export async function renderPage(request: RenderRequest, options?: Partial<CallOptions>): Promise<string> {
  return `data:image/jpeg;base64,${(await engine().call('renderPage', request, options)).jpeg}`;
}

export async function renderPageAsJpeg(
  request: RenderRequest,
  options?: Partial<CallOptions>,
): Promise<Uint8Array> {
  return toByteArray((await engine().call('renderPage', request, options)).jpeg);
}

export function extractText(page: PageSource, options?: Partial<CallOptions>): Promise<TextRun[]> {
  return engine().call('extractText', page, options);
}

/** Throws a Refusal with the reason when the run cannot be removed, or the new text cannot be drawn. */
export function checkTextEdit(request: TextEditRequest, signal?: AbortSignal): Promise<TextEditCheck> {
  return engine().call('checkTextEdit', request, { signal });
}

/** The ink of an upright JPEG or PNG in base64, as a transparent PNG. Throws a Refusal when there is none. */
export async function cutOutInk(
  image: string,
  signal: AbortSignal,
): Promise<{ png: Uint8Array; size: Size }> {
  const { png, ...size } = await engine().call('cutOutInk', { image }, { signal });
  return { png: toByteArray(png), size };
}

/** The job may write `outputPaths` and no other file. When this settles, nothing more is written. */
export function runJob<Name extends JobName>(
  name: Name,
  input: JobInput<Name>,
  outputPaths: readonly string[],
  task: Task,
): Promise<JobOutput<Name>> {
  const request = { name, input } as JobRequest;
  return asRunningJob(files, outputPaths, task, (jobId) =>
    engine().call('runJob', { ...request, jobId }, { signal: task.signal }),
  ) as Promise<JobOutput<Name>>;
}

/** Makes later jobs on the file quicker, until `closePdf`. Throws a Refusal when they could not open it. */
export function readAhead(file: EditPlan['main']): Promise<void> {
  return engine().call('readAhead', file);
}

/** Frees what the calls on a file have kept. An engine that dies meanwhile has freed it too. */
export function closePdf(path: string): void {
  useEngine
    .getState()
    .connection?.call('close', { path })
    .catch(() => undefined);
}
