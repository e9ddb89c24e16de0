import { balloonsScreens } from './balloons';
import { bookScreens } from './book';
import { guideScreens } from './guide';
import { mapScreens } from './map';
import { plannerScreens } from './planner';
import { toolsScreens } from './tools';

export const stackScreens = {
  ...guideScreens,
  ...plannerScreens,
  ...mapScreens,
  ...balloonsScreens,
  ...toolsScreens,
  ...bookScreens,
};
