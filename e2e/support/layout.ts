import type { Page } from '@playwright/test';

import { installedFonts } from '../../scripts/writeReports';
import { documentOf } from '../../src/reports/document';
import { PAGE } from '../../src/reports/layout/pageStyle';
import type { Report } from '../../src/reports/layout/report';
import { pixelsOf } from '../../src/reports/paper';

/** The text of whatever leaves its page or its own box. */
export async function overflowing(page: Page, report: Report): Promise<string[]> {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(documentOf(report, installedFonts()));
  return page.evaluate(
    async (height) => {
      await document.fonts.ready;
      const tooTall = [...document.querySelectorAll('.page')].filter((sheet) => sheet.offsetHeight > height);
      const spilling = [...document.querySelectorAll('section, section div, td, th, .legend')].filter(
        (box) => box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 2,
      );
      return [...tooTall, ...spilling].map((box) => `${box.tagName} ${box.textContent.slice(0, 200)}`);
    },
    pixelsOf(report.paper.height) - PAGE.bottom,
  );
}
