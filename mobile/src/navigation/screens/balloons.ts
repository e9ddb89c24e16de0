import { laterPart } from '../../loading/laterPart';

export type BalloonsParams = { Weather: undefined; Converter: undefined };

export const balloonsScreens = {
  Weather: laterPart('WeatherScreen'),
  Converter: laterPart('ConverterScreen'),
};
