import { GOLD, SNOW, WOOD } from '../palette';
import { at } from '../stage';
import { grain, parsley, walnut } from './ingredients';
import { heap, saucer } from './tableware';

export const herbs = heap(7, 140, 0.8, parsley);
export const chilli = heap(30, 130, 0.5, grain('#b3200e'));
export const chilliSaucer = saucer(110, 470, '#c8381c', heap(30, 150, 2, grain('#7f1a0c'), grain(GOLD)));
export const yoghurtSaucer = saucer(790, 140, SNOW, at(0, 0, 3, parsley));
export const walnutSaucer = saucer(790, 460, WOOD, heap(8, 130, 2.4, walnut));
