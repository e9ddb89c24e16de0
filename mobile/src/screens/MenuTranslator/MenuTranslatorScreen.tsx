import type { ReactNode } from 'react';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tile } from '../../components/Tile';
import { SavedJob } from '../../components/translation/SavedJob';
import { Working } from '../../components/Working';
import { useDraft } from '../../hooks/useDraft';
import { useLinks } from '../../hooks/useLinks';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { translationsStore } from '../../stores/translations';
import { useStored } from '../../stores/useStored';
import { useScan } from './useScan';

const RECENT_SCANS = 3;

export function MenuTranslatorScreen({ navigation }: ScreenProps<'MenuTranslator'>): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const explanation = useSheet();
  const { stage, start, allowCamera } = useScan(explanation.show);
  const [draft] = useDraft('menu');
  const scans = useStored(translationsStore).filter(({ kind }) => kind === 'menu' || kind === 'sign');
  const isBusy = stage === 'picking' || stage === 'reading';

  return (
    <Screen title={t('tools.menu.title')}>
      <Grid inPairs>
        <Tile
          icon="camera-outline"
          pastel="peach"
          title={t('tools.menu.camera')}
          caption={t('tools.menu.cameraCaption')}
          disabled={isBusy}
          onPress={() => start('camera')}
        />
        <Tile
          icon="image-outline"
          pastel="sky"
          title={t('tools.menu.gallery')}
          caption={t('tools.menu.galleryCaption')}
          disabled={isBusy}
          onPress={() => start('gallery')}
        />
      </Grid>
      {stage === 'reading' && (
        <Card>
          <Working label={t('tools.menu.reading')} />
        </Card>
      )}
      {stage === 'cameraOff' && (
        <Notice
          icon="camera-off-outline"
          title={t('tools.menu.cameraOff')}
          action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
        />
      )}
      {(stage === 'noText' || stage === 'unreadable') && (
        <Notice tone="danger" icon="image-off-outline" title={t(`tools.menu.${stage}`)} />
      )}
      <Button
        icon="keyboard-outline"
        label={draft ? t('tools.menu.resume') : t('tools.typeInstead')}
        disabled={isBusy}
        onPress={() => navigation.navigate('MenuReview')}
      />
      <Card title={t('guide.goodToKnow')}>
        <Bullets icon="shield-check-outline" color="success" items={[t('tools.menu.privacy')]} />
        <Bullets icon="wifi-off" items={[t('tools.menu.offline')]} />
        <Bullets icon="crop-free" items={[t('tools.menu.tip')]} />
      </Card>
      {scans.length > 0 && <Heading title={t('tools.menu.recent')} />}
      {scans.slice(0, RECENT_SCANS).map((job) => (
        <SavedJob key={job.id} job={job} />
      ))}
      <ConfirmSheet
        {...explanation.control}
        title={t('tools.menu.cameraAsk')}
        message={t('permissions.camera')}
        confirmLabel={t('tools.continue')}
        onConfirm={() => explanation.closeThen(allowCamera)}
      />
    </Screen>
  );
}
