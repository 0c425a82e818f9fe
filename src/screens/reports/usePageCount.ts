import { useEffect, useState } from 'react';

import type { Report } from '../../reports/layout/report';

/** Few enough to lay out between two frames. */
const HANDOUTS_AT_ONCE = 10;
/** Leaves the preview to be painted first. */
const HEAD_START_MS = 300;

/** Undefined until a long pile of handouts has been laid out, a few at a time, behind its preview. */
export function usePageCount(report: Report): number | undefined {
  const [counted, setCounted] = useState<Report>();
  const { handouts = [] } = report;
  const isLong = handouts.length > HANDOUTS_AT_ONCE;

  useEffect(() => {
    if (!isLong) return;
    const layOutFrom = (from: number) => {
      const next = report.handouts?.slice(from, from + HANDOUTS_AT_ONCE) ?? [];
      for (const layOut of next) layOut();
      if (next.length === 0) setCounted(report);
      else timer = setTimeout(() => layOutFrom(from + next.length));
    };
    let timer = setTimeout(() => layOutFrom(0), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [report, isLong]);

  return !isLong || counted === report ? report.pages.length : undefined;
}
