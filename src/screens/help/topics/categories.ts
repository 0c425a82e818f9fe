import type { Article } from '../types';

export const CATEGORIES_HELP: Article = {
  title: 'Categories',
  icon: 'category',
  passages: [
    {
      heading: 'Set them before scoring',
      text: 'A contest starts with its rule set’s categories. You can add, rename, reorder and remove them until the first card is saved.',
    },
    {
      heading: 'Side categories',
      text: 'Turn off Counts overall for a category such as dessert, so that it has its own winners and plays no part in Grand Champion. Tick the teams that enter it. The others need no cards.',
    },
  ],
};
