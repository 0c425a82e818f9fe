import type { Articles } from './types';

export const SCORING_ARTICLES = {
  scoring: {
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
  },
  checks: {
    title: 'Things to check',
    icon: 'warning',
    passages: [
      {
        heading: 'What is listed',
        text: 'A skipped seat or box, a card that does not count, a very low score or one far from the other judges’, a box or slip that seems keyed twice, and cards on a box that is ruled No turn-in. The gravest come first. None of them holds up the results, though a missing card does.',
      },
      {
        heading: 'Clearing the list',
        text: 'Hold each against the paper. If the paper agrees, tick Mark as checked. If not, tap the row to open the box and correct it. Verifying a card also clears the warning on its scores.',
      },
    ],
  },
  corrections: {
    title: 'Putting things right',
    icon: 'edit',
    passages: [
      {
        heading: 'The map of boxes',
        text: 'On the Scoring tab, tap a category to see its boxes. A tick is a complete box, 5/6 is one that lacks a card, and a barred circle is No turn-in. A gavel marks a penalty, and Σ an averaged card.',
      },
      {
        heading: 'A wrong card',
        text: 'Tap the box, then the card to edit or delete it. Move or swap puts a card, a box or one tray’s slip where it belongs without retyping, and asks whether a penalty goes along. History lists every change to a saved card or ruling.',
      },
      {
        heading: 'No turn-in',
        text: 'For a box that was late or never came. It scores 0, is listed last without a place, and needs no cards. The app never assumes it: a missing card is a gap, not a zero.',
      },
      {
        heading: 'Penalty',
        text: 'For one criterion or all, every card of the box counts as the lowest allowed value. The cards stay as the judges wrote them. A box can have both rulings, and No turn-in then overrides the penalty.',
      },
      {
        heading: 'Lifting a ruling',
        text: 'Open the box and tap Undo ruling. Keying or moving a card onto a No turn-in box asks at once whether to lift the ruling.',
      },
      {
        heading: 'Lost card',
        text: 'Fills a missing card with the average of the box’s other cards, rounded to an allowed value. It is marked as averaged, here and on the team’s report. Lost slip does the same for the boxes of that judge’s tray.',
      },
    ],
  },
  verifying: {
    title: 'Verifying cards',
    icon: 'fact-check',
    passages: [
      {
        heading: 'Key each card again',
        text: 'Verify cards names a card and hides what was saved. Find its paper and key it on the wheel. A match is marked, and the next card comes up. Skip puts off a card whose paper is not at hand.',
      },
      {
        heading: 'A mismatch',
        text: 'Both values are shown. Choose the one on the paper. A correction recomputes the results at once.',
      },
      {
        heading: 'Going faster',
        text: 'Cards come in random order. Pile order follows the order in which they were keyed, so the next paper is on top. You can also verify one category while another is still being judged.',
      },
    ],
  },
} satisfies Articles;
