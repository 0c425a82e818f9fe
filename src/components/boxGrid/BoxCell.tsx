import { memo } from 'react';

import { absenceOf, fittingCards, penaltyOn } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import { entryProgress } from '../../contest/progress';
import type { ContestTeam, Entry, RuleSet } from '../../contest/types';
import { ordinal } from '../../text/wording';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ABSENCE_ICONS = { noTurnIn: 'block', disqualified: 'flag', notEntered: 'remove' } as const;

interface BoxCellProps {
  readonly team: ContestTeam;
  readonly entry: Entry;
  readonly rules: RuleSet;
  readonly selected: boolean;
  /** What other phones have left to do on it. */
  readonly awaits?: 'settling' | 'keyingAgain';
  /** It goes to a table that another phone keys, so it falls back. */
  readonly isOthers: boolean;
  /** From 1, or 0 where it is not in the tray. */
  readonly placeInTray: number;
  readonly onPick: (teamId: string) => void;
}

function lookOf({ entry, rules, placeInTray, awaits }: BoxCellProps) {
  const { counted, expected } = entryProgress(entry, rules);
  if (placeInTray > 0) return { spoken: `${ordinal(placeInTray)} in the tray`, caption: ordinal(placeInTray) };
  if (awaits === 'settling') return { spoken: 'in conflict', icon: 'call-split', color: 'error' } as const;
  const penalised = penaltyOn(entry) ? ', penalty' : '';
  const absence = absenceOf(entry);
  if (absence) {
    const hasCards = entry.cards.length > 0;
    return {
      spoken: ABSENCE_LABELS[absence.kind].toLowerCase() + (hasCards ? ', with cards' : ''),
      icon: ABSENCE_ICONS[absence.kind],
      color: hasCards ? 'warning' : 'faint',
    } as const;
  }
  if (counted < expected) {
    if (counted === 0 && !penalised) return { spoken: 'no cards' };
    return { spoken: `${counted} of ${expected} cards${penalised}`, caption: `${counted}/${expected}` };
  }
  if (awaits) return { spoken: 'keyed on another phone', icon: 'devices', color: 'progress' } as const;
  const averaged = fittingCards(entry, rules).some((card) => card.averaged) ? ', averaged' : '';
  const spoken = `complete${penalised}${averaged}`;
  if (!penalised && !averaged) return { spoken, icon: 'check', color: 'success' } as const;
  return { spoken, icon: penalised ? 'gavel' : 'functions', color: 'warning' } as const;
}

/** Boxes that still need cards stand out, and finished ones fall back. */
export const BoxCell = memo(function BoxCell(props: BoxCellProps) {
  const { team, selected, placeInTray, isOthers, onPick } = props;
  const { spoken, caption, icon, color } = lookOf(props);
  const isChosen = selected || placeInTray > 0;
  const waiting = caption ? 'border-warning bg-raised' : 'border-hairline bg-raised';
  const surface = isChosen ? 'border-action bg-action' : icon || isOthers ? 'border-hairline bg-ground' : waiting;
  return (
    <Touchable
      testID={`box-${team.turnInNumber}`}
      aria-label={`Box ${team.turnInNumber}, ${spoken}${isOthers ? ', not at this phone’s tables' : ''}`}
      onPress={() => onPick(team.id)}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-input border ${surface}`}
    >
      <Text
        variant="title"
        color={isChosen ? 'onAction' : icon || isOthers ? 'faint' : 'ink'}
        maxFontSizeMultiplier={1.4}
      >
        {team.turnInNumber}
      </Text>
      {icon && <Icon name={icon} size={16} color={isChosen ? 'onAction' : color} />}
      {caption && (
        <Text variant="caption" color={isChosen ? 'onAction' : 'warning'} maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
});
