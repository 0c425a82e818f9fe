import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { acceptBox, isLeftOver, outsideBy, undoCheckIn } from '../../contest/desk/arrivals';
import { type Desk, type DeskBox, isReady } from '../../contest/desk/desk';
import { describeOutside } from '../../contest/desk/turnInWindow';
import { absenceOf, entryOf } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import { categoryOf, teamOf } from '../../contest/lookup';
import { destinationOf } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { editContest, editContestWithUndo } from '../../stores/contests/contests';
import { liftAndReceive, ruleOutsideWindow } from '../../stores/desk/desk';
import { formatInstant } from '../../text/calendarDate';
import { formatClock, onItsOwnClock } from '../../text/clock';

export interface Shown {
  readonly box: DeskBox;
  /** This tap checked it in. Otherwise it was only looked up. */
  readonly isNew: boolean;
}

/** Where the box goes. One that is ruled out goes nowhere. */
function figuresOf(contest: Contest, box: DeskBox): [label: string, figure: number][] {
  const destination = box.state === 'ruled' ? undefined : destinationOf(contest, box);
  const figures = [
    ['Turn-in no.', teamOf(contest, box.teamId).turnInNumber],
    ['Table', destination?.table],
    ['Tray', destination?.tray],
    ['Place', destination?.place],
  ] as const;
  return figures.flatMap(([label, figure]) => (figure === undefined ? [] : [[label, figure]]));
}

function accountOf(contest: Contest, { box, isNew }: Shown) {
  const entry = entryOf(contest, box);
  const subject = `${contest.doubleBlind ? 'Team' : 'Box'} ${box.number}`;
  const absence = absenceOf(entry);
  if (absence) return { tone: 'warning', text: `${subject} is ruled ${ABSENCE_LABELS[absence.kind]}` } as const;
  if (!entry.arrivedAt) return { tone: 'warning', text: `${subject} has already been judged` } as const;
  const arrival = onItsOwnClock(entry.arrivedAt);
  const time = isLeftOver(entry, new Date())
    ? formatInstant(arrival.toISOString(), deviceLocale)
    : formatClock(arrival, deviceLocale, 'seconds');
  const outside = outsideBy(categoryOf(contest, box.categoryId), entry);
  if (outside !== 0) {
    const isOpen = box.state === 'undecided';
    const text = `${subject}: ${describeOutside(outside)}${isOpen ? '' : ', accepted'}`;
    return { tone: isOpen ? 'warning' : 'success', text } as const;
  }
  return isNew
    ? ({ tone: 'success', text: `${subject} is in · ${time}` } as const)
    : ({ tone: 'warning', text: `${subject} was already in · ${time}` } as const);
}

function trayNews({ trays }: Desk, { teamId, state }: DeskBox): string {
  const own = trays.find(({ tray }) => tray.teamIds.includes(teamId));
  if (!own) return trays.length > 0 && state === 'in' ? 'On no tray of the plan' : '';
  if (isReady(own)) return 'The tray is ready';
  return own.awaited.length > 0 ? `Its tray waits for ${own.awaited.length} more` : '';
}

interface ReadoutProps {
  readonly contest: Contest;
  readonly desk: Desk;
  readonly shown: Shown;
}

function BoxReadout({ contest, desk, shown }: ReadoutProps) {
  const attempt = useAttempt();
  const { box } = shown;
  const ref = { categoryId: box.categoryId, teamId: box.teamId };
  const { arrivedAt } = entryOf(contest, ref);
  const { tone, text } = accountOf(contest, shown);
  const chip = (label: string, action: () => void) => <Chip label={label} onPress={() => attempt(action)} />;
  const undo = () => editContestWithUndo(`${box.number} is no longer checked in`, (now) => undoCheckIn(now, ref));
  return (
    <>
      <View className="flex-row flex-wrap justify-around gap-x-3">
        {figuresOf(contest, box).map(([label, figure]) => (
          <View key={label} className="items-center">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text testID={`desk ${label}`} variant="display" maxFontSizeMultiplier={1.4}>
              {figure}
            </Text>
          </View>
        ))}
      </View>
      <Note tone={tone}>{text}</Note>
      <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-2">
        {box.state === 'undecided' ? (
          <>
            {chip('Accept', () => editContest((now) => acceptBox(now, ref)))}
            {chip('No turn-in', () => ruleOutsideWindow(ref))}
          </>
        ) : (
          <Text variant="label" className="flex-1 pl-1">
            {box.state === 'in' ? trayNews(desk, box) : ''}
          </Text>
        )}
        {box.state === 'ruled' && chip(arrivedAt ? 'Lift ruling' : 'Lift and check in', () => liftAndReceive(ref))}
        {arrivedAt !== undefined && <Chip label="Undo" aria-label="Undo check-in" onPress={() => attempt(undo)} />}
      </View>
    </>
  );
}

/** One height whatever it says, so that the numbers beneath never move under a finger. */
export function Readout({ shown, ...props }: Omit<ReadoutProps, 'shown'> & { readonly shown?: Shown }) {
  return (
    <Panel testID="desk-readout" aria-live="polite" className="min-h-[158px] justify-center gap-1 px-3 py-3">
      {shown ? (
        <BoxReadout shown={shown} {...props} />
      ) : (
        <Text variant="headline" color="muted" className="text-center">
          {`Tap the ${props.contest.doubleBlind ? 'team ' : ''}number on each box as it arrives`}
        </Text>
      )}
    </Panel>
  );
}
