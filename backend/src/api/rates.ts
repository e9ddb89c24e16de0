import type { Context } from '../core/context';
import type { Api } from '../core/router';

export function ratesRouter(_api: Api, _context: Context): void {}
