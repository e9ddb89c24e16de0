export const MAX_TRANSLATION_CHARACTERS = 4000;
export const MAX_QUESTION_CHARACTERS = 500;
export const MAX_ANSWER_CHARACTERS = 2000;
/** How many earlier questions, each with its answer, go with a new one. */
export const MAX_RECENT_TURNS = 2;
export const AI_MESSAGES_PER_DAY = 20;
