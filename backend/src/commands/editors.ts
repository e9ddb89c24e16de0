import { randomBytes } from 'node:crypto';
import { credentialsSchema } from '@periyol/shared/schemas/editing';
import { exitWithError, runCommand } from '../core/process';
import { addEditor, listEditors, removeEditor, setPassword } from '../services/editors/accounts';

const USAGE = `Usage:
  npm run editors -- add EMAIL FULL NAME
  npm run editors -- new-password EMAIL
  npm run editors -- remove EMAIL
  npm run editors -- list`;

const [action = '', address, ...nameWords] = process.argv.slice(2);
const name = nameWords.join(' ').trim();
const isComplete = { list: true, add: address && name, 'new-password': address, remove: address }[action];
if (!isComplete) exitWithError(USAGE);

await runCommand(async ({ db }) => {
  if (action === 'list') {
    const lines = (await listEditors(db)).map((editor) => `${editor.email}\t${editor.name}`);
    return console.log(lines.join('\n') || 'There are no editors yet.');
  }
  const credentials = credentialsSchema.safeParse({
    email: address,
    password: randomBytes(15).toString('base64url'),
  }).data;
  if (!credentials) throw new Error(`"${address}" is not an email address.`);

  if (action === 'remove') {
    await removeEditor(db, credentials.email);
    return console.log(`${credentials.email} is removed and signed out.`);
  }
  await (action === 'add' ? addEditor(db, { ...credentials, name }) : setPassword(db, credentials));
  console.log(
    `${credentials.email} can sign in at /admin. The password is shown only now:\n${credentials.password}`,
  );
});
