import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSpeak } from '../../hooks/useSpeak';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Cover } from '../Cover';
import { EmptyState } from '../EmptyState';
import { Eyebrow } from '../Eyebrow';
import { Icon } from '../Icon';
import { EntryWarnings, Provenance, type CheckedEntry } from '../Provenance';
import { Screen } from '../Screen';
import { Tap } from '../Tap';
import { Text } from '../Text';

interface Props {
  title: string;
  /** Joined into the line above the name. */
  eyebrow: (string | undefined)[];
  entry: CheckedEntry & { names: string; nameLocal?: string; picture: Picture };
  children: ReactNode;
}

/** The frame of every page in the guide: cover and names above, doubts and sources below. */
export function EntryPage({ title, eyebrow, entry, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const speak = useSpeak();
  const { names, nameLocal, picture } = entry;
  const hero = (
    <View>
      <Cover picture={picture} size="full" style={styles.cover} />
      <Text variant="caption" color="onDark" style={styles.credit}>
        {picture.kind === 'photo'
          ? t('guide.photoCredit', { author: picture.author, licence: picture.licence })
          : t('guide.illustration')}
      </Text>
    </View>
  );
  return (
    <Screen title={title} hero={hero}>
      <View style={styles.names}>
        <Eyebrow>{dotted(...eyebrow)}</Eyebrow>
        <Text role="heading" aria-level={2} variant="title">
          {names}
        </Text>
        {nameLocal !== undefined && (
          <Tap
            aria-label={t('common.listenTo', { text: nameLocal })}
            onPress={() => speak(nameLocal)}
            style={styles.localName}
          >
            <Text variant="prose" color="secondary" language="tr" style={styles.shrink}>
              {nameLocal}
            </Text>
            <Icon name="volume-high" color="accent" />
          </Tap>
        )}
      </View>
      <EntryWarnings entry={entry} />
      {children}
      <Provenance entry={entry} />
    </Screen>
  );
}

/** Shown when a newer edition has dropped the entry that a link points to. */
export function EntryGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Periyol">
      <EmptyState icon="map-marker-off-outline" message={t('guide.gone')} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { width: '100%', aspectRatio: 1.7, maxHeight: 490 },
  credit: {
    position: 'absolute',
    end: 8,
    bottom: 8,
    maxWidth: '80%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    overflow: 'hidden',
    backgroundColor: `${colors.scrim}B3`,
  },
  names: { gap: 2 },
  localName: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -9,
  },
  shrink: { flexShrink: 1 },
}));
