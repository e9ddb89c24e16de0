import { correctPrice } from '@periyol/shared/rules/menu/menuScan';
import type { ScannedDish, TranslationJob } from '@periyol/shared/schemas/translationJob';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TranslatedText } from '../../components/translation/TranslatedText';
import { Working } from '../../components/Working';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { BelowFold } from '../../loading/BelowFold';
import { translationsStore } from '../../stores/translations';
import { useStoreUpdate } from '../../stores/useStored';
import { DishCard } from './DishCard';
import { PriceForm } from './PriceForm';
import { ResultFooter } from './ResultFooter';
import { styles } from './styles';
import { useExplanations, type ChangeJob } from './useExplanations';

interface EditedPrice {
  dish: ScannedDish;
  at: { dish: number; price: number };
}

export function ScanResult({ job, fromPhoto }: { job: TranslationJob; fromPhoto?: boolean }): ReactNode {
  const { t } = useTranslation();
  const update = useStoreUpdate(translationsStore);
  const changeJob: ChangeJob = (change) =>
    void update((jobs) => jobs.map((each) => (each.id === job.id ? change(each) : each)));
  const { lookUp, problem, retry } = useExplanations(job, changeJob);
  const { subject: edited, control, show } = useSheet<EditedPrice>();

  // A board with no prices counts as a sign, yet the dishes on it are still explained offline.
  const rows = [...job.dishes.entries()].filter(
    ([, { name }]) => job.kind === 'menu' || lookUp(name).complete,
  );

  const header = (
    <View style={styles.stack}>
      {fromPhoto && (
        <Notice tone="success" icon="shield-check-outline" title={t('tools.result.photoStayed')} />
      )}
      <OnlineNotice
        problem={problem}
        reason={problem?.code === 'offline' ? t('tools.result.later') : undefined}
        onRetry={retry}
      />
      {job.kind === 'sign' && (
        <Card>
          <Text color="secondary" language="tr">
            {job.sourceText}
          </Text>
          {job.translation === null && !problem && <Working label={t('tools.translating')} />}
          <TranslatedText job={job} />
        </Card>
      )}
      {rows.length > 0 && (
        <Text variant="small" color="secondary">
          {t('guide.food.recipesVary')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={([index]) => `${index}`}
        renderItem={({ item: [index, dish] }) => (
          <DishCard
            dish={dish}
            lookUp={lookUp}
            isCutOff={problem !== null}
            onEditPrice={(price) => show({ dish, at: { dish: index, price } })}
          />
        )}
        initialNumToRender={3}
        ListHeaderComponent={header}
        ListFooterComponent={
          <BelowFold>
            <ResultFooter job={job} showsDishes={rows.length > 0} changeJob={changeJob} />
          </BelowFold>
        }
        contentContainerStyle={styles.list}
      />
      <Sheet {...control} title={t('tools.price.edit')} subtitle={edited?.dish.name}>
        {edited && (
          <PriceForm
            key={JSON.stringify(edited)}
            lira={edited.dish.pricesTry[edited.at.price]}
            doubt={edited.at.price === 0 ? edited.dish.doubt : null}
            onSave={(lira) => {
              changeJob((latest) => correctPrice(latest, edited.at, lira));
              control.onClose();
            }}
          />
        )}
      </Sheet>
    </>
  );
}
