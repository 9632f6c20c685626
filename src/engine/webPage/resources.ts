import { MAX_CAPTURE_LENGTH } from '@/domain/webSnapshot';
import { dataAddressOf } from '@/platform/dataAddress';

const READ_LIMIT_MS = 15_000;

/** Empty when it is no address. */
export function absolute(address: string, base: string): string {
  try {
    return new URL(address, base).href;
  } catch {
    return '';
  }
}

/** Reads what the page is allowed to read, within limits of time and size. */
export class Resources {
  private readonly signal = AbortSignal.timeout(READ_LIMIT_MS);
  private readonly blobs = new Map<string, Promise<Blob | null>>();
  /** The rest of a capture is left for its text and styles. */
  private room = (MAX_CAPTURE_LENGTH * 2) / 3;

  async text(address: string): Promise<string | null> {
    return (await this.read(address))?.text() ?? null;
  }

  /** The content as a data address, or null when it cannot be read or there is no room for it. */
  async inlined(address: string): Promise<string | null> {
    if (address.startsWith('data:')) return address;
    const [file = '', fragment] = address.split('#');
    const blob = await this.read(file);
    if (!blob || !this.claim((blob.size * 4) / 3)) return null;
    // A type's parameters may hold quotes, which would end a CSS string.
    const data = await dataAddressOf(blob.slice(0, blob.size, blob.type.split(';')[0]));
    return fragment ? `${data}#${fragment}` : data;
  }

  /** What an element shows now, or null when it shows nothing, another origin's pixels or too many. */
  pixelsOf(source: CanvasImageSource, width: number, height: number): string | null {
    if (width === 0 || height === 0) return null;
    try {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
      const data = canvas.toDataURL();
      return this.claim(data.length) ? data : null;
    } catch {
      return null;
    }
  }

  private claim(length: number): boolean {
    if (length > this.room) return false;
    this.room -= length;
    return true;
  }

  private read(address: string): Promise<Blob | null> {
    const blob = this.blobs.get(address) ?? this.request(address).catch(() => null);
    this.blobs.set(address, blob);
    return blob;
  }

  private async request(address: string): Promise<Blob | null> {
    if (!/^(https|blob|data):/.test(address) && !address.startsWith(location.protocol)) return null;
    const response = await fetch(address, { cache: 'force-cache', signal: this.signal });
    return response.ok ? response.blob() : null;
  }
}
