// Phones that score one contest, without their stores: each edit passes the gate's own checks.
import { checkChange } from '../src/contest/access';
import { conflictsOf } from '../src/contest/conflicts/disputed';
import { resolutionsOf } from '../src/contest/conflicts/resolutions';
import { settle } from '../src/contest/conflicts/settle';
import { conflictsInOrder, describeResolution } from '../src/contest/conflicts/wording';
import { withRevision } from '../src/contest/crew/authority';
import { putPhone, withOwnPhoneId } from '../src/contest/crew/crewEdits';
import { messageFor, messageFromJson, writeMessage } from '../src/contest/exchange/message';
import { join, receive } from '../src/contest/exchange/receive';
import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { recordEdit } from '../src/contest/history/record';
import { saveCards } from '../src/contest/cards/cardEdits';
import { cardRef, testContext, valuesOf } from './contests';

const SUBSCRIBED = { subscribed: true, allowedTeams: 0 };
const HOUR = 3_600_000;

let phonesMade = 0;

export const throughFile = (contest) => readContestFile(Buffer.from(writeContestFile(contest)));

/** A device with this copy of a contest, or with none yet. Each has a clock that is hours from the others'. */
export function phoneWith(contest?, newId = testContext(1000 + ++phonesMade).newId) {
  let clock = Date.UTC(2027, 4, 15, 17) + ((phonesMade % 3) - 1) * 7 * HOUR;
  const context = () => ({ newId, now: new Date((clock += 1234)).toISOString() });
  const receipts = new Map();
  const phone = {
    contest: contest && withOwnPhoneId(contest, context()),
    get id() {
      return phone.contest.phoneId;
    },
    edit(edit) {
      const [before, now] = [phone.contest, context()];
      const after = edit(before, now);
      checkChange({ before, after }, SUBSCRIBED);
      phone.contest = withRevision(before, recordEdit(before, after, now));
    },
    /** For what puts its own changes on record. */
    record(step) {
      phone.contest = withRevision(phone.contest, step(phone.contest, context()));
    },
    /** Keys cards such as "999 - 877" from seat 1 on. */
    key(category: string, box: number, cards: string, table = 1) {
      const keyed = cards.split(' ').flatMap((card, index) =>
        card === '-'
          ? []
          : {
              ...cardRef(phone.contest, category, box, index + 1, table),
              values: valuesOf(phone.contest.rules, card),
            },
      );
      phone.edit((before, now) => saveCards(before, keyed, now));
    },
    send: (to: string) => writeMessage(messageFor(phone.contest, to, receipts.get(to))),
    take(text: string) {
      const message = messageFromJson(JSON.parse(text));
      if (phone.contest) phone.record((own, now) => receive(own, message, now));
      else phone.contest = join(message, context());
      receipts.set(message.from, message);
      return message;
    },
    invite(name: string, helper = phoneWith()) {
      const id = `id of ${name}`;
      phone.edit((before, now) => putPhone(before, { id, name, tables: [], categoryIds: [] }, now));
      helper.take(phone.send(id));
      phone.take(helper.send(phone.id));
      return helper;
    },
    /** Both legs, this phone's first. */
    exchange(other) {
      other.take(phone.send(other.id));
      phone.take(other.send(phone.id));
    },
    conflicts: () => conflictsOf(phone.contest).map(({ kind }) => kind),
    /** The words on the first conflict's choices. */
    choices() {
      const [conflict] = conflictsInOrder(phone.contest);
      return resolutionsOf(phone.contest, conflict).map((each) => describeResolution(phone.contest, conflict, each));
    },
    pick(choice: string) {
      const [conflict] = conflictsInOrder(phone.contest);
      const resolution = resolutionsOf(phone.contest, conflict)[phone.choices().indexOf(choice)];
      if (!resolution) throw new Error(`There is no "${choice}" among: ${phone.choices().join(' | ')}`);
      phone.record((before, now) => settle(before, conflict, resolution, now));
    },
  };
  return phone;
}
