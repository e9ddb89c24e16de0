import { istanbulTime } from '../istanbulTime';
import { pinLink } from '../map/mapLinks';
import { MINUTE_MS } from '../plainDate';
import { isStaleFix, type Fix } from '../map/positionFix';

/** "I am your guest and I am lost", with the position, in Turkish whatever the app's language. */
export function lostMessageForStay(fix: Fix, now: Date): string {
  const isStale = isStaleFix(fix, now);
  const details = [
    `saat ${istanbulTime(fix.at)}`,
    isStale && `${Math.max(1, Math.floor((now.getTime() - fix.at.getTime()) / MINUTE_MS))} dakika önce`,
    fix.accuracyM !== null && `±${Math.round(fix.accuracyM)} m`,
  ].filter(Boolean);
  const position = `${isStale ? 'Son bilinen konumum' : 'Konumum'} (${details.join(', ')}): ${pinLink(fix)}`;
  return `Merhaba, misafirinizim ve kayboldum. Lütfen yardım edin. ${position}`;
}
