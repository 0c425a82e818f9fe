import { RULEBOOK_NOTICE } from '../../../contest/rules/presets';
import type { Article } from '../types';

export const RULES_HELP: Article = {
  title: 'Rules',
  icon: 'tune',
  passages: [
    {
      heading: 'The presets',
      text: `Kansas City scores appearance, taste and tenderness with 1, 2 and 5 to 9. Six judges score each box, and the lowest card is dropped. Pacific Northwest scores 1 to 10, and starts with Kansas City’s weights and tie order. ${RULEBOOK_NOTICE}`,
    },
    {
      heading: 'Other starting points',
      text: 'Backyard scores 1 to 10, Half points 5 to 10 in halves, Steak 5 to 10 in tenths, and Chili one score from 1 to 10. Each has five judges, and every card counts. They follow no sanctioning body.',
    },
    {
      heading: 'Your own rules',
      text: 'Say what is cooked, what is judged and its weight, the scale and the judges. The sample card and the perfect score follow as you type. Tie-breaks are under Ties. Opened from a contest, Rules changes that contest only. Save as rule set keeps a copy, with its categories and their scorecards.',
    },
    {
      heading: 'The scale',
      text: 'Give the lowest and highest score, and pick whole points, halves or tenths. A new scale allows every value: tap Allowed values to leave some out. Add a scale for one criterion gives appearance, say, 1 to 5 while the others keep 1 to 10.',
    },
    {
      heading: 'Rules from Settings',
      text: 'Opened from Settings, Rules edits a saved rule set. Contests that already use it keep their own copy and do not change. A preset cannot be edited, so change what you need and tap Save as rule set.',
    },
    {
      heading: 'After the first card',
      text: 'A change asks first, says how many places it moves, and recomputes every result. A card that no longer fits is kept but does not count. Show tie method in report changes no result, so it is never locked.',
    },
    {
      heading: 'Cards already keyed',
      text: 'If the criteria change, you see which saved scores each one takes, matched by name, and can correct the match. With fewer judges, you pick the seat that stops scoring. No card is erased, so changing back makes it count again.',
    },
  ],
};
