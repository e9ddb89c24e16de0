import { controls, type Handover } from './controls';

const SHOWN_MS = 5000;
const STYLE = `position: fixed; inset: 8px 8px auto; z-index: 100000; max-height: 40vh; overflow: hidden;
  padding: 10px 14px; border-radius: 14px; background: #23303fee; color: #fff; pointer-events: none;
  font: 13px/18px system-ui, sans-serif; white-space: pre-wrap; overflow-wrap: anywhere`;

function describe(handover: Handover): string | undefined {
  switch (handover.kind) {
    case 'link':
      return handover.url.startsWith('tel:')
        ? `A phone would open its dialler with ${handover.url.slice('tel:'.length)}.`
        : `A phone would open ${handover.url}`;
    case 'share':
      return `A phone would share:\n${handover.text}`;
    case 'document':
      return `A phone would share the file ${handover.name}.`;
    case 'speech':
      return `A phone would say: ${handover.text}`;
    case 'settings':
      return 'A phone would open its settings for Periyol.';
    default:
      return undefined;
  }
}

/** Shows what the app hands to the phone, since a browser has no dialler or share sheet. */
export function showHandovers(): void {
  const banner = document.createElement('aside');
  banner.style.cssText = STYLE;
  let timer: number | undefined;
  controls.subscribe(({ handovers, showHandovers: wanted }, before) => {
    const latest = wanted && handovers !== before.handovers && handovers.at(-1);
    const text = latest && describe(latest);
    if (!text) return;
    banner.textContent = text;
    document.body.append(banner);
    clearTimeout(timer);
    timer = window.setTimeout(() => banner.remove(), SHOWN_MS);
  });
}
