/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import { formatCalendarDate, formatInstant } from '../../text/calendarDate';
import { withFiguresInOrder, withoutDirectionControls } from '../../text/direction';
import type { Contest } from '../../contest/types';
import { type Paper, pixelsOf } from '../paper';
import { heightOf } from './measure';
import { paginate, type Chapter } from './paginate';
import { PAGE } from './pageStyle';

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

export interface Report {
  /** "Spring Smoke - Winners". */
  readonly title: string;
  readonly paper: Paper;
  readonly style: string;
  /** Its pages are cut up or handed to different people, so both sides of a sheet must not be used. */
  readonly oneSided?: boolean;
  /** Each gives one page's HTML. */
  readonly pages: readonly (() => string)[];
}

interface Contents extends Pick<Report, 'style' | 'oneSided'> {
  /** "Winners", at the head of each page. */
  readonly kind: string;
  /** Follows the contest's name in the title, in place of the kind. */
  readonly subject?: string;
  /** Results are provisional until the contest is final. */
  readonly showsResults: boolean;
  readonly sections: (area: Area) => Chapter[];
}

/** What heads each page: a contest, or anything else with a name and a date. */
export type Occasion = Pick<Contest, 'name' | 'date' | 'finalized'>;

const LONGEST_TITLE_PREFIX = 40;

/** The contest's name is cut short, so that a file name always has room for the subject. */
export const titleOf = (contest: Pick<Occasion, 'name'>, subject: string): string =>
  withoutDirectionControls(`${[...contest.name].slice(0, LONGEST_TITLE_PREFIX).join('').trim()} - ${subject}`);

/** Every page passes through here, so nothing that a user typed can become markup or reorder a figure. */
const htmlOf = (page: VNode): string => withFiguresInOrder(renderToString(page));

function areaOf(contest: Occasion, paper: Paper): Area {
  const width = pixelsOf(paper.width) - 2 * PAGE.side;
  const header = heightOf(contest.name, PAGE.nameSize, width - PAGE.kindWidth) + PAGE.headerRest;
  return { width, height: pixelsOf(paper.height) - PAGE.top - header - PAGE.footer - PAGE.bottom };
}

/** Breaks the sections into pages, each with the contest, its date, a page number and when it was made. */
export function layOut(contest: Occasion, { now, locale, paper }: ReportSetting, contents: Contents): Report {
  const { kind, subject = kind, showsResults, style, oneSided, sections } = contents;
  const area = areaOf(contest, paper);
  const pages = paginate(sections(area), area.height);
  const date = formatCalendarDate(contest.date, locale);
  const made = formatInstant(now, locale);
  return {
    title: titleOf(contest, subject),
    paper,
    style,
    oneSided,
    pages: pages.map(
      (parts, index) => () =>
        htmlOf(
          <article className="page">
            <header>
              <div className="grow">
                <b>{contest.name}</b>
                <p>{date}</p>
              </div>
              <div className="kind">
                <b>{kind}</b>
                {showsResults && (contest.finalized ? <p>Final</p> : <p className="provisional">Provisional</p>)}
              </div>
            </header>
            {parts.map((part, position) => (
              <section key={position}>{part.section.draw(part)}</section>
            ))}
            <footer>
              <span>Made {made}</span>
              <span>
                Page {index + 1} of {pages.length}
              </span>
            </footer>
          </article>,
        ),
    ),
  };
}
