import { DATE_OR_TIME, PHONE_NUMBER } from './menuFigures';

// Every pattern here is for text folded by `foldInPlace`.

const HEADING_WORDS = new Set(
  `menu menusu yemek urun adi cinsi gramaj gram miktar birim porsiyon fiyat fiyati listesi tl ana ara sicak soguk
  yarim tam kadeh sise ve and hot cold main mains courses dishes starters appetizers soups salads grills desserts
  drinks beverages wines price prices list`.split(/\s+/),
);
const PLURAL = /[a-z]{2}l[ae]r(?:i|imiz)?$/;
const MAX_HEADING_WORDS = 4;

const NOTICE_WORDS =
  /\b(?:kurulus|beri|since|est|rezervasyon|tel|telefon|gsm|whatsapp|adres|mah|cad|sok|no|masa|peron|oda|sayfa|kdv|wi-?fi|sifre|www|https?|afiyet olsun|hos ?geldiniz)\b|@[a-z]/;
const SERVICE_CHARGE = /\b(?:servis|kuver|indirim|service)/;

export const ASK_FOR_PRICE =
  /\b(?:(?:lutfen )?(?:fiyat(?:i|ini)? )?(?:icin )?(?:garsona |garsonunuza )?(?:sorunuz|sorun|danisiniz)|(?:gunluk|mevsim|piyasa) fiyati?|market price|ask for price)\b/;
export const PER_KILO = /(?:^|[^\d ]) ?\b(?:kg|kilo|kilosu)\b/;
export const PORTION_WORD = /\b(?:yarim|tam|az|tek|duble|kadeh|sise|kucuk|orta|buyuk|porsiyon|durum)$/;

export function isHeading(folded: string): boolean {
  // A bilingual heading counts by its Turkish half.
  const words = folded.split('/', 1)[0]?.match(/[a-z]+/g) ?? [];
  if (words.length === 0) return false;
  return (
    words.every((word) => HEADING_WORDS.has(word)) ||
    (words.length <= MAX_HEADING_WORDS && !folded.includes(',') && PLURAL.test(words.at(-1) ?? ''))
  );
}

/** An address, a founding year or the like, whose last number is no price. */
export function hasNoticeWord(folded: string): boolean {
  return NOTICE_WORDS.test(folded);
}

export function isNotice(folded: string): boolean {
  return (
    hasNoticeWord(folded) ||
    PHONE_NUMBER.test(folded) ||
    DATE_OR_TIME.test(folded) ||
    (folded.includes('%') && SERVICE_CHARGE.test(folded))
  );
}
