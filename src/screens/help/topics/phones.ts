import type { Article } from '../types';

export const PHONES_HELP: Article = {
  title: 'Several phones',
  icon: 'devices',
  passages: [
    {
      heading: 'Add a helper',
      text: 'One phone leads. In its contest menu, open Helpers and tap Add a helper. On the other phone, open Settings, tap Join as a helper and scan the invitation. A helper gets the rules, numbers, seats and trays, but no names, and needs no subscription.',
    },
    {
      heading: 'Split the work, or key it twice',
      text: 'Give each phone its tables or categories, or let both key everything. Another phone’s card shows as keyed, with its values hidden. The same values from two phones make a verified card.',
    },
    {
      heading: 'Exchange',
      text: 'The helper taps Exchange to show a code, and the lead scans it. The lead then shows its answer, and the helper scans that. Nothing counts as sent until the answer is seen, and the next exchange makes up for a missed one. With no camera, use Send as a file and Open a file.',
    },
    {
      heading: 'Conflicts',
      text: 'Where phones disagree, results wait until you settle it. Find the paper and tap the version that matches, or Key it afresh. Undo takes back a wrong tap. A card is a conflict too if its box’s number or its criteria changed before it arrived.',
    },
    {
      heading: 'If the lead phone dies',
      text: 'Use Share contest early, and keep the file on another device. Import it there, choosing Merge if that phone was a helper. Open Helpers, exchange with each helper, then tap Take the lead.',
    },
  ],
};
