/** A fault in a file that the operator handed in, worded for them. */
export class MapSourceError extends Error {
  constructor(file: string, fault: string, cause?: unknown) {
    super(`${file} ${fault}`, { cause });
    this.name = 'MapSourceError';
  }

  static unreadable(file: string, cause: unknown): MapSourceError {
    return new MapSourceError(file, `cannot be read (${(cause as NodeJS.ErrnoException).code}).`, cause);
  }
}
