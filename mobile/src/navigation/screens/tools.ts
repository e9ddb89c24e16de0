import { laterPart } from '../../loading/laterPart';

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
  MenuTranslator: laterPart('MenuTranslatorScreen'),
  MenuReview: laterPart('MenuReviewScreen'),
  MenuResult: laterPart('MenuResultScreen'),
  VoiceTranslator: laterPart('VoiceTranslatorScreen'),
  TextTranslator: laterPart('TextTranslatorScreen'),
  TranslationHistory: laterPart('TranslationHistoryScreen'),
  DietCards: laterPart('DietCardsScreen'),
  DietCard: laterPart('DietCardScreen'),
  Phrases: laterPart('PhrasesScreen'),
  AiGuide: laterPart('AiGuideScreen'),
};
