import type { Article } from '../types';

export const SETTINGS_HELP: Article = {
  title: 'Settings',
  icon: 'settings',
  passages: [
    {
      heading: 'The wheel',
      text: 'Wheel direction is the way that the values rise. Haptics gives a tick for each step, and Large digits is easier to read at arm’s length.',
    },
    {
      heading: 'Theme and rules',
      text: 'Light reads best in direct sun, and System follows your device. Default rule set is the one that a new contest starts with, and the button beside it edits that set.',
    },
    {
      heading: 'Back up everything',
      text: 'Makes one file with every contest, the directory, saved rule sets and settings. To move to a new phone, open it there with Import. The subscription, unsaved cards and Recently deleted are not in it.',
    },
    {
      heading: 'In a browser',
      text: 'After one visit the app starts with no signal, and the browser’s menu can install it. Clearing the site’s data erases the contests, so keep a backup. One tab works at a time: in another, tap Use here.',
    },
  ],
};
