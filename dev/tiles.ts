export async function prepareTiles(_options: { extract?: string; folder?: string }): Promise<string | null> {
  return null;
}
