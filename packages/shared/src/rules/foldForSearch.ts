const FINAL_CONSONANTS = 'ᆨᆩᆪᆫᆬᆭᆮᆯᆰᆱᆲᆳᆴᆵᆶᆷᆸᆹᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const AS_INITIALS =
  'ᄀ ᄁ ᄀᄉ ᄂ ᄂᄌ ᄂᄒ ᄃ ᄅ ᄅᄀ ᄅᄆ ᄅᄇ ᄅᄉ ᄅᄐ ᄅᄑ ᄅᄒ ᄆ ᄇ ᄇᄉ ᄉ ᄊ ᄋ ᄌ ᄎ ᄏ ᄐ ᄑ ᄒ'.split(
    ' ',
  );
const HIRAGANA_TO_KATAKANA = 0x60;

const SAME_LETTERS: Record<string, string | undefined> = {
  // Dotless ı has no accent to strip, so it needs its own rule.
  ı: 'i',
  ß: 'ss',
  œ: 'oe',
  ة: 'ه',
  ى: 'ي',
  // While 괴레메 is being typed, the keyboard shows 괼: the next syllable's initial sits in the final's place.
  ...Object.fromEntries([...FINAL_CONSONANTS].map((final, index) => [final, AS_INITIALS[index]])),
};

/** The form in which names and queries are compared: no case, accents or punctuation, single spaces. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʼـ]/gu, '')
    .replace(/[ıßœةىᆨ-ᇂ]/g, (letter) => SAME_LETTERS[letter] ?? letter)
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
