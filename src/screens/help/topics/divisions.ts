import type { Article } from '../types';

export const DIVISIONS_HELP: Article = {
  title: 'Divisions',
  icon: 'call-split',
  passages: [
    {
      heading: 'What they do',
      text: 'Divisions, such as Pro and Backyard, share the judges and the categories, but each has its own places and champions. A side category can be ranked across divisions instead.',
    },
    {
      heading: 'Making them',
      text: 'Choose Divisions in the Teams menu. Tap Use Pro and Backyard, or Add division for names of your own. The arrows set the order in which results list them. Tap a division to rename or remove it. Its teams then move to another.',
    },
    {
      heading: 'Putting teams in them',
      text: 'Every team starts in the first division. Tap another beside its name to move it. Move all takes every team, or those that the search finds. A team that you add later is asked for its division, and an imported list may have a Division column.',
    },
    {
      heading: 'During scoring',
      text: 'A team can still be moved. Its scores stay as they are, but places change, so the app asks first.',
    },
  ],
};
