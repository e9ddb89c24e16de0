import type { Posting } from '@periyol/shared/rules/balloons/balloonFlag';
import { SECTORS, type Sector } from '@periyol/shared/rules/balloons/sectors';

/** One posting for all sectors, or one for each. */
export type FlagBoard = Posting | Record<Sector, Posting>;

export const MAINTENANCE_PAGE = '<html><body><h1>Sistem bakımda</h1></body></html>';

const WORDS = {
  en: {
    sector: 'SECTOR',
    yes: 'AVAILABLE',
    no: 'NOT AVAILABLE',
    posted: 'Updated',
    window: 'Valid',
    root: '../',
  },
  tr: { sector: 'SEKTÖR', yes: 'UÇULUR', no: 'UÇULMAZ', posted: 'GÜNCELLEME', window: 'GEÇERLİ', root: '' },
};

function utcTime(instant: Date): string {
  return instant.toISOString().slice(11, 16);
}

function utcStamp(instant: Date): string {
  return `${instant.toISOString().slice(0, 10).split('-').reverse().join('.')} - ${utcTime(instant)}`;
}

/** The authority's page, in the markup that other readers report. We have never seen the real one. */
export function renderFlagPage(board: FlagBoard, language: keyof typeof WORDS = 'en'): string {
  const words = WORDS[language];
  const cards = SECTORS.map((sector) => {
    const { flag, postedAt, validFrom, validUntil } = 'flag' in board ? board : board[sector];
    return `<div class="sector-div">
      <ul class="sector-list">
        <li class="sector"><h3>${words.sector} ${sector} ${flag === 'green' ? words.yes : words.no}</h3></li>
        <li class="icon"><img src="${words.root}assets/flags/${flag}-flag.png"></li>
      </ul>
      <ul class="sector-bottom-list">
        <li><h4>${words.posted} <span>:</span></h4></li><li><h4>${utcStamp(postedAt)}</h4></li>
        <li><h4>${words.window} <span>:</span></h4></li><li><h4>${utcStamp(validFrom)} - ${utcTime(validUntil)}</h4></li>
      </ul>
    </div>`;
  });
  return `<html><head><meta charset="utf-8"></head><body>${cards.join('\n')}</body></html>`;
}
