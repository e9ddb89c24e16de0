import { lazyPart } from '../../loading/lazyPart';

export type BalloonsParams = { Weather: undefined; Converter: undefined };

export const balloonsScreens = {
  Weather: lazyPart(async () => (await import('../../screens/Weather/WeatherScreen')).WeatherScreen),
  Converter: lazyPart(async () => (await import('../../screens/Converter/ConverterScreen')).ConverterScreen),
};
