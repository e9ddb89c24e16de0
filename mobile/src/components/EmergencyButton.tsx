import { useState, type ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';
import { RADIUS } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const EMERGENCY_NUMBER = '112';

function useDialler(): { dial: () => void; hasFailed: boolean } {
  const { links } = useServices().device;
  const [hasFailed, setFailed] = useState(false);
  return { dial: () => void links.open(`tel:${EMERGENCY_NUMBER}`).catch(() => setFailed(true)), hasFailed };
}

/** Needs no store, guide or lazily loaded code, so that it works whatever else has failed. */
export function EmergencyButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dial, hasFailed } = useDialler();
  return (
    <>
      <Tap depth={0.015} aria-label={t('safety.call')} onPress={dial} style={styles.button}>
        <Icon name="phone" size={34} color="onDark" />
        <Text variant="display" color="onDark" align="center">
          {t('safety.call')}
        </Text>
        <Text color="onDark" align="center">
          {t('safety.services')}
        </Text>
      </Tap>
      {hasFailed && (
        <Card role="alert">
          <Text variant="row" align="center">
            {t('safety.dialByHand')}
          </Text>
          <Text
            variant="display"
            color="danger"
            align="center"
            language="en"
            allowFontScaling={false}
            style={styles.number}
          >
            {EMERGENCY_NUMBER}
          </Text>
        </Card>
      )}
      <Text variant="small" color="secondary" align="center">
        {t('safety.noDispatch')}
      </Text>
    </>
  );
}

/** For when not even the app's words have loaded. The number reads the same in every language. */
export function WordlessEmergencyButton(): ReactNode {
  const styles = useStyles();
  const { dial } = useDialler();
  return (
    <Tap depth={0.015} aria-label={EMERGENCY_NUMBER} onPress={dial} style={styles.button}>
      <Icon name="phone" size={34} color="onDark" />
      <Text variant="display" color="onDark">
        {EMERGENCY_NUMBER}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 26,
    borderRadius: RADIUS.large,
    backgroundColor: colors.emergency,
  },
  number: { fontSize: 96, lineHeight: 108 },
}));
