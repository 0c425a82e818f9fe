// Rows that are not teams. Each pattern takes a whole cell, since teams are called "TBD BBQ" and "Joy Division".
import type { TeamDetails } from '../../contest/types';
import { isWithdrawal, verdictOn } from './status';
import { divisionIn, isJust } from './target';
import type { ListTarget } from './types';
import { hasNoWords, isPlaceholder, isSheetError, quoted, wordsOf } from './words';

const NO_TEAM =
  /^(no team( name)?( yet)?|none yet|not (sure|decided|on a team)( yet)?|undecided|(i )?dont (know|have (one|a team))( yet)?|to be (determined|announced|decided)|ditto|0|n a .*)$/;
const TOTAL_LINE =
  /^((grand |sub ?)?totals?( (teams|entries|paid|due|collected))?|(team )?count|number of teams)( \d+)*( teams| entries)?$|^\d+ (teams|entries)( total)?$/;
const FOOTNOTE = /^(page \d+( of \d+)?$|((last )?updated|(report )?(exported|generated|printed)|as of)\b.*\d|notes?:)/i;
const VACANCY = /^(open|available|reserved|vacant|empty)( (spot|slot|site|space))?$/;
const TRIAL = /^(test(ing)?( (team|entry|\d+|test))*|asdf\w*)$/i;

const LONGEST_JUNK = 100;

/** Why a row with these details is no team, if it is not. */
export function junkIn({ name, captainName, phone, email }: TeamDetails): string | undefined {
  if (hasNoWords(name)) return 'No team name';
  if (isSheetError(name)) return 'A spreadsheet error, not a team';
  const words = name.length > LONGEST_JUNK ? '' : wordsOf(name);
  if (isPlaceholder(name) || NO_TEAM.test(words)) return `${quoted(name)} is not a team name`;
  if (/^(example|e\.g\.): /i.test(name)) return 'An example, not a team';
  if (TRIAL.test(name) && (TRIAL.test(captainName) || /^test/i.test(email))) return 'A test of the form';
  if (
    phone.replace(/\D/g, '').length >= 7 ||
    email.includes('@') ||
    /[a-z]{2}/i.test(captainName.replace(/teams|entries/i, ''))
  )
    return undefined;
  if (TOTAL_LINE.test(words)) return 'A total, not a team';
  if (VACANCY.test(words)) return 'An empty place, not a team';
  return FOOTNOTE.test(name) ? 'A note, not a team' : undefined;
}

const GROUP =
  '(pro|professional|back ?yard|amateur|masters?|kids?( q)?|youth|junior|open|corporate|competitor|returning|new|local|late|paid|unpaid|confirmed|pending|registered|cancell?ed|withdrawn|refunded|wait(ing)? ?list(ed)?|friday|saturday|sunday|bbq|kcbs|and|20\\d\\d)';
const SECTION = new RegExp(
  `^((${GROUP} )+(divisions?|teams|entries|series|section|category|sign ups)|(pro|professional|back ?yard|amateur)( class)?|kids q|(un)?paid|confirmed|(division|class|section|row|group) ([a-f]|\\d{1,2})|division( ${GROUP})+)( \\d+( teams?)?)?$`,
);
const TITLE = /^(?=.*\b20\d\d\b).*\b(teams|entries|roster|team list|sign ?ups?)( 20\d\d)?$|^(team list|list of teams)$/;
const RULED = /^([-=*_#~])\1+ .* \1{2,}$|:$/;

export interface Section {
  readonly division?: string;
  /** The teams under it are not taking part. */
  readonly skipped?: string;
}

/** What the only cell of a row says about the rows under it, if it is a heading. */
export function sectionOf(cell: string, target: ListTarget): Section | undefined {
  if (cell.length > LONGEST_JUNK) return undefined;
  const words = wordsOf(cell.replace(/(\S) \(.*\)$/, '$1'));
  const namesDivision = target.divisions.some(({ name }) =>
    ['', ' division', ' teams'].some((noun) => isJust(cell, name + noun)),
  );
  if (!namesDivision && !isWithdrawal(cell) && !SECTION.test(words) && !TITLE.test(words) && !RULED.test(cell)) {
    return undefined;
  }
  return { division: divisionIn(cell, target), skipped: verdictOn(cell).skipped };
}
