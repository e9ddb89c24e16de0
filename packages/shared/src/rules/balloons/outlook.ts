export type OutlookRating = 'good' | 'marginal' | 'poor';

/** A value that the forecast lacks is null, never zero, which would rate as good. */
export interface OutlookValues {
  windKmh: number | null;
  gustKmh: number | null;
  rainMm: number | null;
  mistRisk: number | null;
  lowCloudRisk: number | null;
}

export const OUTLOOK_WARNINGS = ['gusts', 'fog', 'snow', 'thunder'] as const;

export type OutlookWarning = (typeof OUTLOOK_WARNINGS)[number];

const LOW_RISK = 0.3;
const HIGH_RISK = 0.7;

function isKnown(value: number | null): value is number {
  return Number.isFinite(value);
}

/** Our own reading of a forecast. Only the authority decides whether balloons fly. */
export function rateOutlook(values: OutlookValues): OutlookRating | null {
  const { windKmh, gustKmh, rainMm, mistRisk, lowCloudRisk } = values;
  if (!isKnown(windKmh) || !isKnown(gustKmh) || !isKnown(rainMm)) return null;
  if (!isKnown(mistRisk) || !isKnown(lowCloudRisk)) return null;
  if (windKmh > 18 || rainMm > 0.5) return 'poor';
  const isCalm = windKmh <= 10 && gustKmh <= 15;
  return isCalm && rainMm === 0 && mistRisk < LOW_RISK && lowCloudRisk < LOW_RISK ? 'good' : 'marginal';
}

export function riskLevel(risk: number): 'low' | 'medium' | 'high' {
  if (risk < LOW_RISK) return 'low';
  return risk < HIGH_RISK ? 'medium' : 'high';
}
