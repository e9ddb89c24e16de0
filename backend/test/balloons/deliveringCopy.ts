import { openContext } from '../../src/core/context';
import { readSettings } from '../../src/core/settings';
import { createProviders } from '../../src/services/providers';
import { deliverNews } from '../../src/services/push/deliver';
import { greenDawn } from './days';

const { DATABASE_URL, EXPO_PUSH_URL } = process.env;
const settings = readSettings({ DATABASE_URL, EXPO_PUSH_URL });
const context = await openContext({
  settings,
  clock: { now: () => greenDawn.at },
  providers: createProviders(settings),
});
await deliverNews(context);
await context.close();
