import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import { useFormat } from '../../i18n/useFormat';
import { TARGET } from '../../theme/tokens';
import { Icon } from '../Icon';
import { siteName } from '../SourceLinks';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** Names who published a quoted figure and when, and opens that page. */
export function Citation({
  quote,
}: {
  quote: { sourceUrls: string[]; sourceDate: string | null };
}): ReactNode {
  const format = useFormat();
  const links = useLinks();
  const [url] = quote.sourceUrls;
  if (!url) return null;
  return (
    <Tap role="link" onPress={() => links.open(url)} style={styles.link}>
      <Text
        variant="small"
        color="accent"
        style={styles.words}
      >{`${siteName(url)} · ${format.sourceDate(quote.sourceDate)}`}</Text>
      <Icon name="open-in-new" size={14} color="accent" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TARGET,
    marginVertical: -11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  words: { flexShrink: 1 },
});
