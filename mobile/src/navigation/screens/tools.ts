import { lazyPart } from '../../loading/lazyPart';

export type ToolsParams = {
  MenuTranslator: undefined;
  MenuReview: { photoUri: string; unpairedPrices: string[] } | undefined;
  MenuResult: { id: string; fromPhoto?: boolean };
  VoiceTranslator: undefined;
  TextTranslator: undefined;
  TranslationHistory: undefined;
  DietCards: undefined;
  DietCard: { id: string };
  Phrases: undefined;
  AiGuide: undefined;
};

export const toolsScreens = {
  MenuTranslator: lazyPart(
    async () => (await import('../../screens/MenuTranslator/MenuTranslatorScreen')).MenuTranslatorScreen,
  ),
  MenuReview: lazyPart(
    async () => (await import('../../screens/MenuReview/MenuReviewScreen')).MenuReviewScreen,
  ),
  MenuResult: lazyPart(
    async () => (await import('../../screens/MenuResult/MenuResultScreen')).MenuResultScreen,
  ),
  VoiceTranslator: lazyPart(
    async () => (await import('../../screens/VoiceTranslator/VoiceTranslatorScreen')).VoiceTranslatorScreen,
  ),
  TextTranslator: lazyPart(
    async () => (await import('../../screens/TextTranslator/TextTranslatorScreen')).TextTranslatorScreen,
  ),
  TranslationHistory: lazyPart(
    async () =>
      (await import('../../screens/TranslationHistory/TranslationHistoryScreen')).TranslationHistoryScreen,
  ),
  DietCards: lazyPart(async () => (await import('../../screens/DietCards/DietCardsScreen')).DietCardsScreen),
  DietCard: lazyPart(async () => (await import('../../screens/DietCard/DietCardScreen')).DietCardScreen),
  Phrases: lazyPart(async () => (await import('../../screens/Phrases/PhrasesScreen')).PhrasesScreen),
  AiGuide: lazyPart(async () => (await import('../../screens/AiGuide/AiGuideScreen')).AiGuideScreen),
};
