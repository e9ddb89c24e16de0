import { ServiceError } from '../../core/errors';

/** An uploaded file that cannot be used. Its message tells the editor why, and what to do. */
export class UnreadableFile extends ServiceError {
  constructor(message: string, options?: ErrorOptions) {
    super('invalid_content', message, options);
  }
}
