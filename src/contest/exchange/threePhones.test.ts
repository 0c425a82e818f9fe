import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rulesWith, seededRandom, unscoredContest } from '../../../testing/contests';
import { phoneWith, throughFile } from '../../../testing/crew';
import { runs } from '../../../testing/soak';
import { Refusal } from '../../base/refusal';
import { addCard, deleteCard, newCard, reviseCard, saveCards } from '../cards/cardEdits';
import { moveCards, planMove } from '../cards/cardMoves';
import { liftRuling, setRuling } from '../cards/rulings';
import { verifyCard } from '../cards/verification';
import { conflictsOf } from '../conflicts/disputed';
import { resolutionsOf } from '../conflicts/resolutions';
import { settle } from '../conflicts/settle';
import { isOwnWork } from '../crew/crew';
import { cardAt, entryOf, storedEntries } from '../entries';
import { replayed } from '../history/derive';
import { changeRules, changeRulesAndSeats } from '../rules/ruleEdits';
import { BLANK_TEAM } from '../teams/teamDetails';
import { addTeams, removeTeam, renumberTeam } from '../teams/teamEdits';

// Every keying has values that no other has, so the test can follow it without knowing how it is recorded.

const STEPS = 500;
const ROUNDS = runs(20, 200);
const RULES = rulesWith(
  { scaleMin: 0, scaleMax: 100, allowedValues: Array.from({ length: 101 }, (_, value) => value), judgesPerEntry: 4 },
  ['Chicken', 'Ribs'],
);

const tokenOf = ({ values }) => `${values.appearance}.${values.taste}`;
const isCard = ({ kind }) => kind === 'card';

const standing = (contest) => storedEntries(contest).flatMap(({ entry }) => entry.cards.map(tokenOf));
const disputed = (contest) => conflictsOf(contest).flatMap(({ changes }) => changes.filter(isCard).map(tokenOf));

const stateOf = (contest) => ({
  numbers: contest.teams.map(({ id, turnInNumber }) => [id, turnInNumber]),
  criteria: contest.rules.criteria,
  entries: Object.fromEntries(
    storedEntries(contest).map(({ categoryId, teamId, entry }) => [
      categoryId + teamId,
      { ...entry, rulings: entry.rulings.map(({ reason, ...ruling }) => ruling) },
    ]),
  ),
  conflicts: conflictsOf(contest)
    .map(({ kind, changes }) => [kind, ...changes.map(({ id }) => id)].join())
    .sort(),
});

function walk(seed: number, seen: Set<string>) {
  const random = seededRandom(seed);
  const any = (items) => items[Math.floor(random() * items.length)];
  const lead = phoneWith(unscoredContest(8, { rules: RULES, seed }));
  const phones = [lead, lead.invite('One'), lead.invite('Two')];
  const keyed = new Set<string>();
  /** Put an end to by someone who had it before them. */
  const ended = new Set<string>();
  /** Stated again by someone, who may not have known of that. */
  const restated = new Set<string>();
  const inTheAir = [];
  let count = 0;

  const freshValues = () => ({ appearance: Math.floor(++count / 100), taste: count % 100, tenderness: 50 });
  const anyBox = ({ categories, teams }) => ({ categoryId: any(categories).id, teamId: any(teams).id });
  function anySeat(contest) {
    const box = anyBox(contest);
    const table = random() < 0.93 ? 1 + (box.teamId.charCodeAt(box.teamId.length - 1) % 2) : any([1, 2]);
    return { ...box, judgeId: any(contest.judges.filter((judge) => judge.table === table)).id };
  }
  function anyCard(contest) {
    const cards = storedEntries(contest).flatMap(({ entry, ...box }) =>
      entry.cards.map((card) => ({ ...box, judgeId: card.judgeId, card })),
    );
    if (cards.length === 0) throw new Refusal('No card', 'There is none yet.');
    return any(cards);
  }
  function replace(phone, card, values, edit) {
    phone.edit(edit);
    ended.add(tokenOf(card));
    if (values) keyed.add(tokenOf({ values }));
  }
  /** Changes to the setup may set cards aside, which states them again. */
  function changeSetup(edit) {
    const before = new Map(
      storedEntries(lead.contest).flatMap(({ entry }) => entry.cards.map((card) => [tokenOf(card), card])),
    );
    lead.edit(edit);
    for (const card of storedEntries(lead.contest).flatMap(({ entry }) => entry.cards)) {
      if (before.get(tokenOf(card))?.surplus !== card.surplus) restated.add(tokenOf(card));
    }
  }

  const steps = {
    key(phone) {
      const values = freshValues();
      phone.edit((contest, now) => saveCards(contest, [{ ...anySeat(contest), values }], now));
      keyed.add(tokenOf({ values }));
    },
    keyTheSamePaper(phone) {
      const { card, ...ref } = anyCard(any(phones.filter((other) => other !== phone)).contest);
      const own = cardAt(phone.contest, ref);
      if (!phone.contest.teams.some(({ id }) => id === ref.teamId) || (own && isOwnWork(phone.contest, own.keyedBy)))
        return;
      phone.edit((contest, now) => addCard(contest, ref, newCard(ref.judgeId, card.values, now)));
      restated.add(tokenOf(card));
    },
    correct(phone) {
      const [{ card, ...ref }, values] = [anyCard(phone.contest), freshValues()];
      replace(phone, card, values, (contest) => reviseCard(contest, { ...ref, values }));
    },
    verify(phone) {
      const { card, ...ref } = anyCard(phone.contest);
      phone.edit((contest) => verifyCard(contest, { ...ref, values: card.values }));
    },
    delete(phone) {
      const { card, ...ref } = anyCard(phone.contest);
      replace(phone, card, null, (contest) => deleteCard(contest, ref));
    },
    move(phone) {
      const [{ card, ...from }, to] = [anyCard(phone.contest), anySeat(phone.contest)];
      const other = cardAt(phone.contest, to);
      if (other === card) return;
      phone.edit((contest) => moveCards(contest, planMove(contest, { scope: 'card', from, to, tray: [] })));
      for (const moved of other ? [card, other] : [card]) restated.add(tokenOf(moved));
    },
    settle(phone) {
      const conflict = any(conflictsOf(phone.contest));
      if (!conflict) return;
      seen.add(conflict.kind);
      const resolution = any(resolutionsOf(phone.contest, conflict));
      phone.record((contest, now) => settle(contest, conflict, resolution, now));
      const kept = resolution.kept.map(({ change }) => tokenOf(change));
      for (const token of kept) restated.add(token);
      for (const token of resolution.ended.filter(isCard).map(tokenOf)) if (!kept.includes(token)) ended.add(token);
    },
    rule() {
      const box = anyBox(lead.contest);
      const ruling = any([
        { kind: 'noTurnIn' },
        { kind: 'disqualified', reason: 'Foil' },
        { kind: 'penalty', criteria: ['taste'] },
      ]);
      lead.edit((contest) =>
        random() < 0.5 ? setRuling(contest, box, ruling) : liftRuling(contest, box, ruling.kind),
      );
    },
    changeSetup() {
      const { teams, rules, categories } = lead.contest;
      const team = any(teams);
      const kind = any(['renumber', 'add', 'remove', 'criteria', 'seats']);
      if (kind === 'renumber') changeSetup((contest) => renumberTeam(contest, team.id, any(teams).turnInNumber));
      if (kind === 'add')
        changeSetup((contest, now) =>
          addTeams(contest, [{ ...BLANK_TEAM, name: 'Late', id: now.newId(), revision: 0 }], now),
        );
      if (kind === 'seats')
        changeSetup((contest) => changeRulesAndSeats(contest, { ...rules, judgesPerEntry: any([3, 4]) }));
      if (kind === 'criteria') {
        const criteria = rules.criteria.map((each, index) =>
          index === 0 ? { ...each, label: `Look ${++count}` } : each,
        );
        changeSetup((contest) => changeRules(contest, { ...rules, criteria }));
      }
      if (kind === 'remove' && teams.length > 4) {
        const cards = categories.flatMap(({ id }) => entryOf(lead.contest, { categoryId: id, teamId: team.id }).cards);
        changeSetup((contest) => removeTeam(contest, team.id));
        for (const card of cards) ended.add(tokenOf(card));
      }
    },
    send(phone) {
      const to = any(phones.filter((other) => other !== phone));
      inTheAir.push({ to, text: phone.send(to.id) });
    },
    deliver() {
      // Any of the latest, so that some are lost, some repeated and many out of order.
      const message = any(inTheAir.slice(-6));
      message?.to.take(message.text);
    },
  };
  const odds = {
    key: 10,
    keyTheSamePaper: 3,
    correct: 3,
    verify: 2,
    delete: 2,
    move: 2,
    settle: 3,
    rule: 1,
    changeSetup: 1,
    send: 3,
    deliver: 3,
  };
  const names = Object.entries(odds).flatMap(([name, times]) => Array(times).fill(name));

  function converge(when: string) {
    for (const helper of [phones[1], phones[2], phones[1], phones[2]]) helper.exchange(lead);
    const { contest } = lead;
    for (const copy of [phones[1].contest, phones[2].contest, replayed(contest), throughFile(contest)]) {
      assert.deepEqual(stateOf(copy), stateOf(contest), when);
    }
    const visible = new Set([...standing(contest), ...disputed(contest)]);
    assert.deepEqual(
      [...keyed].filter((token) => !ended.has(token) && !visible.has(token)),
      [],
      `${when}: lost or settled silently`,
    );
    assert.deepEqual(
      standing(contest).filter((token) => ended.has(token) && !restated.has(token)),
      [],
      `${when}: came back`,
    );
    for (const helper of phones.slice(1))
      assert.deepEqual(lead.take(helper.send(lead.id)).changes, [], `${when}: sent again`);
  }

  for (let step = 1; step <= STEPS; step += 1) {
    const [name, phone] = [any(names), any(phones)];
    try {
      steps[name](phone);
    } catch (error) {
      if (!(error instanceof Refusal) || name === 'deliver') throw error;
    }
    if (step % 25 === 0)
      assert.deepEqual(stateOf(phone.contest), stateOf(replayed(phone.contest)), `seed ${seed}, step ${step}`);
    if (step % 125 === 0) converge(`seed ${seed}, step ${step}`);
  }
}

test(`three phones converge over ${ROUNDS * STEPS} steps, with no card lost, brought back or settled silently`, () => {
  const seen = new Set<string>();
  for (let seed = 1; seed <= ROUNDS; seed += 1) walk(seed, seen);
  assert.deepEqual([...seen].sort(), ['card', 'criteria', 'removed', 'renumbered', 'seat', 'tooMany']);
});
