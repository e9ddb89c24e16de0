import { exitWithError, loadEnvironment } from '../core/process';
import { readSettings } from '../core/settings';
import { checkProviders } from '../services/checkProviders';
import { createProviders } from '../services/providers';

try {
  const findings = await checkProviders(createProviders(readSettings(loadEnvironment())), new Date());
  for (const { provider, outcome, understood = '' } of findings)
    console.log(`${provider}: ${outcome}\n`, understood);
  process.exitCode = findings.some(({ outcome }) => outcome === 'failed') ? 1 : 0;
} catch (error) {
  exitWithError(error);
}
