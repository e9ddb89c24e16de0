import { hash, verify } from '@node-rs/argon2';
import type { Credentials } from '@periyol/shared/schemas/editing';
import { eq } from 'drizzle-orm';
import type { Database } from '../../core/database';
import { ServiceError } from '../../core/errors';
import { editors, editorSessions } from '../../models/editors';

export interface Editor {
  id: string;
  name: string;
}

function noSuchEditor(email: string): ServiceError {
  return new ServiceError('not_found', `${email} is not an editor.`);
}

export function listEditors(db: Database): Promise<{ email: string; name: string }[]> {
  return db.select({ email: editors.email, name: editors.name }).from(editors).orderBy(editors.email);
}

export async function addEditor(
  db: Database,
  { email, password, name }: Credentials & { name: string },
): Promise<void> {
  const { rowCount } = await db
    .insert(editors)
    .values({ email, name, passwordHash: await hash(password) })
    .onConflictDoNothing();
  if (!rowCount) throw new ServiceError('conflict', `${email} is an editor already.`);
}

/** Also signs the editor out everywhere. */
export async function setPassword(db: Database, { email, password }: Credentials): Promise<void> {
  const [editor] = await db
    .update(editors)
    .set({ passwordHash: await hash(password) })
    .where(eq(editors.email, email))
    .returning();
  if (!editor) throw noSuchEditor(email);
  await db.delete(editorSessions).where(eq(editorSessions.editorId, editor.id));
}

export async function removeEditor(db: Database, email: string): Promise<void> {
  const { rowCount } = await db.delete(editors).where(eq(editors.email, email));
  if (!rowCount) throw noSuchEditor(email);
}

export async function findByCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<Editor | null> {
  const [editor] = await db.select().from(editors).where(eq(editors.email, email));
  if (editor)
    return (await verify(editor.passwordHash, password)) ? { id: editor.id, name: editor.name } : null;
  // As slow as a real check, so that the delay does not tell who has an account.
  await hash(password);
  return null;
}
