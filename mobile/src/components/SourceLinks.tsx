import type { ReactNode } from 'react';
import { useLinks } from '../hooks/useLinks';
import { ListRow } from './ListRow';

const MAX_PATH_LENGTH = 44;

function shortPath({ pathname }: URL): string | undefined {
  const path = pathname.replace(/^\/|\/$/g, '');
  if (path.length > MAX_PATH_LENGTH) return `${path.slice(0, MAX_PATH_LENGTH)}…`;
  return path || undefined;
}

export function siteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function SourceLinks({ urls }: { urls: string[] }): ReactNode {
  const links = useLinks();
  return [...new Set(urls)].map((url) => (
    <ListRow
      key={url}
      role="link"
      title={siteName(url)}
      caption={shortPath(new URL(url))}
      endIcon="open-in-new"
      onPress={() => links.open(url)}
    />
  ));
}
