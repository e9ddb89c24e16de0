import type { Posting } from '@periyol/shared/rules/balloons/balloonFlag';
import { FLAG_COLOURS, SECTORS, type Sector } from '@periyol/shared/rules/balloons/sectors';
import { parse, type HTMLElement } from 'node-html-parser';
import { ServiceError } from '../../core/errors';

export type SectorPosting = Posting & { sector: Sector };

const DATE = String.raw`(\d{1,2}\.\d{1,2}\.\d{4})`;
const TIME = String.raw`\s*[-–]\s*(\d{1,2}[:.]\d{2})`;
const POSTED = new RegExp(`^${DATE}${TIME}$`);
const WINDOW = new RegExp(`^${DATE}${TIME}${TIME}$`);

function unreadable(reason: string): ServiceError {
  return new ServiceError('upstream_failed', reason);
}

/** The page's times are UTC, three hours behind Cappadocia. */
function utcInstant(date = '', time = ''): Date {
  const padded = (text: string): string[] => text.split(/[:.]/).map((part) => part.padStart(2, '0'));
  const iso = `${padded(date).reverse().join('-')}T${padded(time).join(':')}:00.000Z`;
  const instant = new Date(iso);
  // Date rolls 31 November over into December.
  if (instant.toJSON() !== iso) throw unreadable(`"${date} - ${time}" is not a real date and time.`);
  return instant;
}

function readCard(sector: Sector, card: HTMLElement): SectorPosting {
  // The image, not the words: "NOT AVAILABLE" contains "AVAILABLE", and a yellow's wording is unknown.
  const images = card.querySelectorAll('img').map((image) => image.getAttribute('src') ?? '');
  const [flag, secondFlag] = FLAG_COLOURS.filter((colour) =>
    images.some((source) => source.includes(`/${colour}-flag.png`)),
  );
  if (!flag || secondFlag) throw unreadable(`Sector ${sector} does not have exactly one known flag image.`);

  const lines = card.querySelectorAll('.sector-bottom-list h4').map((line) => line.text.trim());
  const posted = lines.map((line) => POSTED.exec(line)).find(Boolean);
  const window = lines.map((line) => WINDOW.exec(line)).find(Boolean);
  if (!posted || !window) throw unreadable(`Sector ${sector} has no readable update time or window.`);

  const [validFrom, validUntil] = [utcInstant(window[1], window[2]), utcInstant(window[1], window[3])];
  if (validUntil <= validFrom) throw unreadable(`Sector ${sector} has a window that ends before it opens.`);
  return { sector, flag, postedAt: utcInstant(posted[1], posted[2]), validFrom, validUntil };
}

/** Reads the English or the Turkish page. Any doubt throws, so that a page we misread never becomes a flag. */
export function parseFlagPage(html: string): SectorPosting[] {
  const cards = parse(html).querySelectorAll('.sector-div');
  return SECTORS.map((sector) => {
    const heading = new RegExp(String.raw`^\s*SE[CK]T\S+R\s+${sector}\b`, 'i');
    const [card, secondCard] = cards.filter((each) => heading.test(each.querySelector('h3')?.text ?? ''));
    if (!card || secondCard)
      throw unreadable(`The page does not have exactly one card for sector ${sector}.`);
    return readCard(sector, card);
  });
}
