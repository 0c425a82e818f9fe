import type { Article } from '../types';

export const VOTES_HELP: Article = {
  title: 'Votes',
  icon: 'how-to-vote',
  passages: [
    {
      heading: 'One number a team',
      text: 'A vote category, such as People’s Choice or money raised, takes a whole number for each team. It never counts overall, and level teams share a place. Add one on the Categories tab.',
    },
    {
      heading: 'Keying',
      text: 'Tap the category on the Scoring tab. Type a count, and Next or Enter saves it and goes down the list. 1,200 and $1,200 both read as 1200. Going back saves too, and what is half typed is still there after a restart, for you to check and save with Next.',
    },
    {
      heading: 'Teams with no votes',
      text: 'An empty field is a gap, not a zero, and results wait for it. Set the rest to 0 fills every empty field at once.',
    },
    {
      heading: 'Putting things right',
      text: 'Type over a count to change it. Undo steps back through what you keyed on this visit, and History lists every count. To disqualify a team or leave it out, choose Rule on a team in the menu.',
    },
    {
      heading: 'Names, not numbers',
      text: 'Voters know teams by name, so this list and its lines in History show names, and never a turn-in number.',
    },
  ],
};
