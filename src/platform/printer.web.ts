export function printToPdf(): Promise<never> {
  return Promise.reject(new Error('A browser cannot print to a file'));
}

export function clearPrintedFiles(): void {}
