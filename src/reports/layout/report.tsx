/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import { remember } from '../../base/remember';
import { formatCalendarDate, formatInstant } from '../../text/calendarDate';
import { withFiguresInOrder, withoutDirectionControls } from '../../text/direction';
import type { Contest } from '../../contest/types';
import { type Paper, pixelsOf } from '../paper';
import { heightOf } from './measure';
import { paginate, type Chapter } from './paginate';
import { logoStyle, PAGE } from './pageStyle';

/** What a report takes from the world around it. */
export interface ReportSetting {
  readonly now: string;
  readonly locale: string;
  readonly paper: Paper;
}

/** The room for sections on each page. */
export interface Area {
  readonly width: number;
  readonly height: number;
}

/** Each gives one page's HTML. */
type Pages = readonly (() => string)[];

export interface Report {
  /** "Spring Smoke - Winners". */
  readonly title: string;
  readonly paper: Paper;
  readonly style: string;
  /** Its pages are cut up or handed to different people, so both sides of a sheet must not be used. */
  readonly oneSided?: boolean;
  readonly pages: Pages;
  /** Where it is a pile of handouts, each lays one out. Reading `pages` lays out them all. */
  readonly handouts?: readonly (() => Pages)[];
}

/** The pieces in which a report is previewed and drawn, so that none costs anything until it is wanted. */
export const piecesOf = (report: Report): readonly (() => Pages)[] =>
  report.handouts ?? report.pages.map((page) => () => [page]);

interface Contents extends Pick<Report, 'style' | 'oneSided'> {
  /** "Winners", at the head of each page. */
  readonly kind: string;
  /** Follows the contest's name in the title, in place of the kind. */
  readonly subject?: string;
  /** Results are provisional until the contest is final. */
  readonly showsResults: boolean;
  /** At the foot of each page, on a report that is not for everyone. */
  readonly audience?: string;
  /** For a report that is put up in public: the name is large, beside the logo if there is one. */
  readonly masthead?: { readonly logo: string | undefined };
}

type Sections = (area: Area) => Chapter[];

/** What heads each page: a contest, or anything else with a name and a date. */
export type Occasion = Pick<Contest, 'name' | 'date' | 'finalized'>;

const LONGEST_TITLE_PREFIX = 40;

/** The contest's name is cut short, so that a file name always has room for the subject. */
export const titleOf = (contest: Pick<Occasion, 'name'>, subject: string): string =>
  withoutDirectionControls(`${[...contest.name].slice(0, LONGEST_TITLE_PREFIX).join('').trim()} - ${subject}`);

/** Every page passes through here, so nothing that a user typed can become markup or reorder a figure. */
const htmlOf = (page: VNode): string => withFiguresInOrder(renderToString(page));

function areaOf(contest: Occasion, paper: Paper, { masthead }: Contents): Area {
  const width = pixelsOf(paper.width) - 2 * PAGE.side;
  const logo = masthead?.logo ? PAGE.logo : { width: 0, height: 0, gap: 0 };
  const nameWidth = width - PAGE.kindWidth - logo.width - logo.gap;
  const name = heightOf(contest.name, masthead ? PAGE.mastheadSize : PAGE.nameSize, nameWidth);
  const header = Math.max(name + PAGE.dateLine, logo.height) + PAGE.headerRest;
  return { width, height: pixelsOf(paper.height) - PAGE.top - header - PAGE.footer - PAGE.bottom };
}

/** Breaks sections into pages, each with the contest, its date, a page number and when it was made. */
function pageMaker(contest: Occasion, { now, locale, paper }: ReportSetting, contents: Contents) {
  const { kind, showsResults, audience, masthead } = contents;
  const area = areaOf(contest, paper, contents);
  const date = formatCalendarDate(contest.date, locale);
  const made = formatInstant(now, locale);
  const header = () => (
    <header className={masthead && 'masthead'}>
      {masthead?.logo && <div className="logo" role="img" aria-label="Logo" />}
      <div className="grow">
        <b>{contest.name}</b>
        <p>{date}</p>
      </div>
      <div className="kind">
        <b>{kind}</b>
        {showsResults && (contest.finalized ? <p>Final</p> : <p className="provisional">Provisional</p>)}
      </div>
    </header>
  );
  return (sections: Sections): Pages =>
    paginate(sections(area), area.height).map(
      (parts, index, pages) => () =>
        htmlOf(
          <article className="page">
            {header()}
            {parts.map((part, position) => (
              <section key={position}>{part.section.draw(part)}</section>
            ))}
            <footer>
              <span>Made {made}</span>
              {audience && <b>{audience}</b>}
              <span>
                Page {index + 1} of {pages.length}
              </span>
            </footer>
          </article>,
        ),
    );
}

const coverOf = (contest: Occasion, paper: Paper, { kind, subject = kind, style, oneSided, masthead }: Contents) => ({
  title: titleOf(contest, subject),
  paper,
  style: style + (masthead?.logo ? logoStyle(masthead.logo) : ''),
  oneSided,
});

export const layOut = (
  contest: Occasion,
  setting: ReportSetting,
  contents: Contents & { readonly sections: Sections },
): Report => ({
  ...coverOf(contest, setting.paper, contents),
  pages: pageMaker(contest, setting, contents)(contents.sections),
});

/** A pile of reports for different people. Each numbers its own pages, so none has to wait for the others. */
export function layOutHandouts(
  contest: Occasion,
  setting: ReportSetting,
  contents: Contents & { readonly handouts: readonly Sections[] },
): Report {
  const pagesOf = remember(pageMaker(contest, setting, contents));
  return {
    ...coverOf(contest, setting.paper, contents),
    handouts: contents.handouts.map((sections) => () => pagesOf(sections)),
    get pages() {
      return contents.handouts.flatMap(pagesOf);
    },
  };
}
