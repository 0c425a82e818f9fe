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
      text: 'Tap a numeral to enter it. Or turn the wheel to a value and tap the middle to confirm. The cursor moves on by itself, and Undo takes back one value. Tap a tile to key over that card. In a browser you can also type the digits.',
    },
    {
      heading: 'By box or by judge',
      text: 'By box, choose a turn-in number and key its judges’ cards in seat order. By judge, choose a table, tap its boxes in tray order, then key each judge’s slip straight down. The app never guesses the next box, because paper comes in any order.',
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
