import { existsSync } from 'node:fs';
import { createProviders } from '../services/providers';
import { systemClock } from './clock';
import { openContext, type Context, type OpenContext } from './context';
import { ServiceError } from './errors';
import { readSettings, type Environment } from './settings';

/** The process's variables, filled in from a .env file in the working folder. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function openProductionContext(): Promise<OpenContext> {
  const settings = readSettings(loadEnvironment());
  return openContext({ settings, clock: systemClock, providers: createProviders(settings) });
}

/** An error in the words that an operator needs, without a stack. */
export function explainError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explainError).join('; ');
  if (!(error instanceof Error)) return String(error);
  const details = error instanceof ServiceError ? (error.details ?? []) : [];
  return [error.message, ...details.map(({ path, message }) => `  ${path}: ${message}`)].join('\n');
}

export function exitWithError(error: unknown): never {
  console.error(explainError(error));
  process.exit(1);
}

/** Runs an operator's command against the configured database. */
export async function runCommand(command: (context: Context) => Promise<void>): Promise<void> {
  try {
    const context = await openProductionContext();
    await command(context).finally(() => context.close());
  } catch (error) {
    exitWithError(error);
  }
}
