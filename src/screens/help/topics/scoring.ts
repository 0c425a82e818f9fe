import type { Article } from '../types';

export const SCORING_HELP: Article = {
  title: 'Entering scores',
  icon: 'track-changes',
  passages: [
    {
      heading: 'The Scoring tab',
      text: 'It lists what setup still lacks, then each category’s progress. Continue scoring goes back to where you left off. Tap a category for its map of boxes, and History for every change.',
    },
    {
      heading: 'The wheel',
      text: 'Tap a numeral to enter it. Or turn the wheel to a value and tap the middle to confirm. The cursor moves on by itself, and Undo takes back one value. Tap a tile to key over that card. In a browser you can also type the digits, with a point or a comma.',
    },
    {
      heading: 'Long scales',
      text: 'Where a scale has more than 11 values, tap the whole number and then its fraction, or the tens and then the units. An outlined numeral needs that second touch, and nothing is entered until it comes. Undo drops the first touch. Turning still goes through every value.',
    },
    {
      heading: 'By box or by judge',
      text: 'By box, choose a turn-in number and key its judges’ cards in seat order. By judge, choose a table, tap its boxes in tray order, then key each judge’s slip straight down. The app never guesses the next box, because paper comes in any order.',
    },
    {
      heading: 'With a table plan',
      text: 'By judge, one touch on a tray opens its first slip, and the tiles run down as its rows do. A no-show is struck through and passed over; tap its tile if it did arrive. By box, no table is asked for. If a box went elsewhere, choose Change the tray or Change the table in the menu.',
    },
    {
      heading: 'One table',
      text: 'By judge, All boxes takes every box by number, or you can tap them in another order. That tray is kept for the next category, and Clear starts afresh.',
    },
    {
      heading: 'Side categories',
      text: 'Where a category takes fewer judges than a table seats, any seats may fill it: tap a seat’s tile, or pick the judge. Later boxes start with the same seats. Boxes that are Not entered are hidden until you search for one or tap Show.',
    },
    {
      heading: 'Saving',
      text: 'Read the tiles back against the paper, then tap Save. It stores the complete cards and leaves a part-filled one on screen. Unsaved values come back if the app is closed, but count for nothing until they are saved.',
    },
    {
      heading: 'A tray in the wrong order',
      text: 'Choose Change the tray in the menu, and tap its boxes in the right order. If slips are already saved, you are asked whether to move their cards with their rows.',
    },
    {
      heading: 'Warnings',
      text: 'A second card for the same box and judge is stopped. Amber warnings, such as a score far from the other judges’, stop nothing. The Scoring tab lists them as things to check.',
    },
  ],
};
