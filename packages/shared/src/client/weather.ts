import { weatherSchema, type Weather } from '../schemas/weather';
import type { Transport } from './transport';

export function weatherCalls(transport: Transport): { inArea(area: string): Promise<Weather> } {
  return { inArea: (area) => transport.get('/weather', weatherSchema, { area }) };
}
