import type { Article } from '../types';

export const CORRECTIONS_HELP: Article = {
  title: 'Putting things right',
  icon: 'edit',
  passages: [
    {
      heading: 'The map of boxes',
      text: 'On the Scoring tab, tap a category to see its boxes. A tick is a complete box, 5/6 is one that lacks a card, and a barred circle is one that is ruled out. A gavel marks a penalty, and Σ an averaged card.',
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
      heading: 'Disqualified and Not entered',
      text: 'Disqualified scores as No turn-in does, under its own name. Not entered is for a team that was never in the category, and leaves it off that category’s screens and reports.',
    },
    {
      heading: 'Penalty',
      text: 'For one criterion or all, every card of the box counts as that criterion’s lowest value. The cards stay as the judges wrote them. Any other ruling on the box overrides a penalty.',
    },
    {
      heading: 'Giving a reason',
      text: 'Any ruling may have one. Open the box and tap Add reason. History shows it, and the team’s report prints it.',
    },
    {
      heading: 'Lifting a ruling',
      text: 'Open the box and tap Undo ruling. Keying or moving a card onto a box that is ruled out asks at once whether to lift the ruling.',
    },
    {
      heading: 'Lost card',
      text: 'Fills a missing card with the average of the box’s other cards, rounded to an allowed value. It is marked as averaged, here and on the team’s report. Lost slip does the same for the boxes of that judge’s tray.',
    },
  ],
};
