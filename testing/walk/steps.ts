// What a careless scorekeeper and organizer might do next. Each step tells the paper what the person meant by it.
import { deleteCard } from '../../src/contest/cards/cardEdits';
import { liftRuling, NO_TURN_IN, setRuling } from '../../src/contest/cards/rulings';
import { cardAt, entryOf, isSameCard } from '../../src/contest/entries';
import { addTables, nameJudge, removeJudges } from '../../src/contest/judges/judgeEdits';
import { judgeAt } from '../../src/contest/judges/seating';
import { awaitedCriterion, cursorCard, trayOf } from '../../src/contest/keying/batch';
import { judgeOf, tablesOf } from '../../src/contest/lookup';
import { gapsOf, reopen } from '../../src/contest/progress';
import { changeRules } from '../../src/contest/rules/ruleEdits';
import { BLANK_TEAM } from '../../src/contest/teams/teamDetails';
import { addTeams, removeTeam, renumberTeam } from '../../src/contest/teams/teamEdits';
import { keyedIn } from './paper';

export function stepsOf(device, paper, { pick, shuffled, random }) {
  const app = () => device.app;
  const contest = () => app().currentContest();
  const step = () => app().keyingState().step;
  const anyBox = () => ({ categoryId: pick(contest().categories).id, teamId: pick(contest().teams).id });
  const anyPlace = () => ({ ...anyBox(), judgeId: pick(contest().judges).id });
  const anySaved = () => {
    const { values, ...ref } = pick(keyedIn(contest())) ?? anyPlace();
    return ref;
  };
  const edit = (change) => app().editContestWithUndo('Changed', change);
  const onBatch = (act) => () => (step().kind === 'key' ? act(step().batch) : choose());

  /** Cards that were keyed together under a box's own number owe nothing to the order of a tray. */
  function isWithItsBox(card) {
    const { id } = cardAt(contest(), card);
    const together = paper.keyedByBox.find((ids) => ids.includes(id)) ?? [];
    return entryOf(contest(), card).cards.some((other) => other.id !== id && together.includes(other.id));
  }

  async function startTray() {
    const { tray, was } = step();
    const known = [was, ...app().tappedTrays(contest(), tray)];
    const before = known.find((each) => each?.teamIds.some((id) => tray.teamIds.includes(id))) ?? was;
    const keyedOnIt = keyedIn(contest()).filter(
      (card) => !before?.settled?.includes(cardAt(contest(), card).id) && !isWithItsBox(card),
    );
    await app().startTray(step());
    if (!app().usePrompts.getState().notice) return;
    const rowOf = ({ categoryId, teamId, judgeId }) =>
      categoryId === tray.categoryId && judgeOf(contest(), judgeId).table === tray.table
        ? before.teamIds.indexOf(teamId)
        : -1;
    paper.saved = paper.saved.map((card) =>
      keyedOnIt.some((each) => isSameCard(each, card))
        ? { ...card, teamId: tray.teamIds[rowOf(card)] ?? card.teamId }
        : card,
    );
  }

  function choose() {
    const { kind, tray } = step();
    if (kind === 'chooseBoxTable' || kind === 'chooseTrayTable')
      return app().chooseTable(pick(tablesOf(contest())).number);
    return tray?.teamIds.length > random() * 3 ? startTray() : app().chooseBox(pick(contest().teams).id);
  }

  function key() {
    for (let count = 1 + Math.floor(random() * 9); count > 0; count -= 1) {
      const card = cursorCard(step().batch);
      const value = pick(contest().rules.allowedValues);
      if (card) paper.type(card, awaitedCriterion(contest(), card).key, value);
      app().enterValue(value);
    }
  }

  async function save() {
    const [before, { order, cards }] = [contest(), step().batch];
    await app().save();
    if (contest() === before) return;
    paper.saveWhole(before.rules.criteria.length);
    const added = cards.filter((card) => !cardAt(before, card)).flatMap((card) => cardAt(contest(), card)?.id ?? []);
    if (order === 'box') paper.keyedByBox.push(added);
  }

  async function move() {
    const [scope, before] = [pick(['card', 'box', 'slip']), contest()];
    const batch = app().readDraft(before);
    const nearUnsaved = keyedIn(before).filter((card) => batch?.cards.some(({ teamId }) => teamId === card.teamId));
    const { values, ...from } = pick(nearUnsaved) ?? anySaved();
    const to = { ...anyPlace(), ...pick([{}, { categoryId: from.categoryId }, { ...from, teamId: anyBox().teamId }]) };
    const isSaved = keyedIn(before).some((card) => isSameCard(card, from));
    const goesNowhere = scope === 'slip' ? isSameCard({ ...to, teamId: from.teamId }, from) : isSameCard(from, to);
    const asked = { scope, from, to, tray: app().slipHolding(before, from).teamIds };
    if (!isSaved || goesNowhere || !(await app().makeMove(asked))) return;

    const [fromTable, toTable] = [from, to].map(({ judgeId }) => judgeOf(before, judgeId).table);
    const swaps = app().usePrompts.getState().notice.message.startsWith('Swapped');
    const swapsRows =
      scope === 'box' &&
      batch?.order === 'judge' &&
      from.categoryId === to.categoryId &&
      [fromTable, toTable].every((table) => table === batch.table);
    paper.rehead(
      asked,
      { saved: swaps, unsaved: swaps || swapsRows },
      (judgeId) =>
        fromTable === toTable ? judgeId : judgeAt(before, { table: toTable, seat: judgeOf(before, judgeId).seat })?.id,
      batch?.order === 'judge',
    );
  }

  const keying = [
    [30, 'key', onBatch(key)],
    [14, 'save', onBatch(save)],
    [4, 'tap a tile', onBatch((batch) => app().goToCard(pick(batch.cards)))],
    [2, 'pick a judge', onBatch((batch) => app().chooseJudge(batch, pick(contest().judges).id))],
    [3, 'move on', onBatch((batch) => app().leaveBatch(() => app().moveOn(batch)))],
    [1, 'pick a category', () => app().chooseCategory(anyBox().categoryId)],
    [2, 'pick an order', () => app().chooseOrder(pick(['box', 'judge', 'judge']))],
    [
      3,
      'change the tray',
      onBatch(
        (batch) =>
          batch.order === 'judge' &&
          app().leaveBatch(() => {
            const was = trayOf(batch);
            app().showTray({ ...was, teamIds: shuffled(was.teamIds) }, was);
            return startTray();
          }),
      ),
    ],
    [2, 'edit a card', () => device.screens.length < 3 && device.openKeying(anySaved())],
    [1, 'key a gap', () => device.screens.length < 3 && device.openKeying(anyBox())],
    [2, 'go back', () => app().leaveBatch(() => (app().discardDraft(), device.leaveKeying()))],
  ];

  const elsewhere = [
    [1, 'restart', () => device.restart()],
    [8, 'move', move],
    [
      3,
      'delete a card',
      (ref = anySaved()) => {
        edit((current) => deleteCard(current, ref));
        paper.tearUp((card) => isSameCard(card, ref));
      },
    ],
    [
      2,
      'lose a card',
      (ref = anySaved()) => app().averageLostCards({ ...ref, judgeId: anyPlace().judgeId }, [ref.teamId]),
    ],
    [1, 'rule No turn-in', () => app().ruleNoTurnIn(anyBox())],
    [
      1,
      'penalise',
      () => app().makeRuling(anyBox(), { kind: 'penalty', criteria: [pick(contest().rules.criteria).key] }),
    ],
    [2, 'lift a ruling', () => edit((current) => liftRuling(current, anyBox(), pick(['noTurnIn', 'penalty'])))],
    [1, 'renumber', () => edit((current) => renumberTeam(current, anyBox().teamId, 101 + Math.floor(random() * 9)))],
    [1, 'name a judge', () => edit((current) => nameJudge(current, anyPlace().judgeId, String(random())))],
    [
      1,
      'add a team',
      () =>
        edit((current, context) =>
          addTeams(current, [{ ...BLANK_TEAM, name: 'Late', id: context.newId(), revision: 0 }], context),
        ),
    ],
    [
      1,
      'remove a team',
      ({ teamId } = anyBox()) => {
        if (contest().teams.length < 5) return;
        edit((current) => removeTeam(current, teamId));
        paper.tearUp((card) => card.teamId === teamId);
      },
    ],
    [
      1,
      'add or remove a table',
      (third = tablesOf(contest())[2]) =>
        edit((current, context) => (third ? removeJudges(current, third.judges) : addTables(current, 1, context))),
    ],
    [
      1,
      'change the rules',
      ({ rules } = contest()) => {
        const relabelled = rules.criteria.map((each, index) => ({ ...each, label: `${index} ${random()}` }));
        const change = pick([
          { dropLowest: !rules.dropLowest },
          { criteria: relabelled },
          {
            allowedValues: pick([
              [7, 8, 9],
              [6, 7, 8, 9],
            ]),
          },
        ]);
        edit((current) => changeRules(current, { ...rules, ...change }));
      },
    ],
    [
      0.5,
      'rule out the gaps and finalize',
      () => {
        app().editContest((current) =>
          gapsOf(current).reduce((next, gap) => setRuling(next, gap, NO_TURN_IN), current),
        );
        return app().askToFinalize();
      },
    ],
  ];

  const lockedOut = [
    ...elsewhere,
    [
      3,
      'reopen',
      () => {
        const lift = (current, ref) =>
          entryOf(current, ref).rulings.length > 0 ? liftRuling(current, ref, 'noTurnIn') : current;
        app().editContest(reopen);
        const boxes = contest().categories.flatMap(({ id }) =>
          contest().teams.map((team) => ({ categoryId: id, teamId: team.id })),
        );
        app().editContest((current) => boxes.reduce(lift, current));
      },
    ],
  ];

  return () => (contest().finalized ? lockedOut : [...keying, ...elsewhere]);
}
