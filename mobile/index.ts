import './src/i18n/pluralRules';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './src/App';
import { phone } from './src/device/phone';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };
const clock = { now: (): Date => new Date() };

registerRootComponent(() => createElement(App, { device: phone, clock, apiUrl }));
