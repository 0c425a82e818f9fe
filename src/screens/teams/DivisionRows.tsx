import { useState } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '../../components/MenuSheet';
import { MoveButtons } from '../../components/MoveButtons';
import { Row } from '../../components/Row';
import { divisionsOf, moveDivision, teamsIn } from '../../contest/teams/divisions';
import type { Contest, Division } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';
import { askToRemoveDivision } from '../../stores/teams/divisions';
import { countOf } from '../../text/wording';

interface DivisionRowsProps {
  readonly contest: Contest;
  readonly onRename: (division: Division) => void;
}

/** The divisions, in the order that results list them. */
export function DivisionRows({ contest, onRename }: DivisionRowsProps) {
  const attempt = useAttempt();
  const [opened, setOpened] = useState<Division>();
  const divisions = divisionsOf(contest);
  const isOpen = !contest.finalized;
  return (
    <View className="gap-2">
      {divisions.map((division, index) => (
        <Row
          key={division.id}
          title={division.name}
          detail={countOf(teamsIn(contest, division.id).length, 'team')}
          onPress={isOpen ? () => setOpened(division) : undefined}
          action={
            isOpen && (
              <MoveButtons
                name={division.name}
                index={index}
                count={divisions.length}
                onMove={(by) => attempt(() => editContest((current) => moveDivision(current, index, by)))}
              />
            )
          }
        />
      ))}
      {opened && (
        <MenuSheet
          title={opened.name}
          onClose={() => setOpened(undefined)}
          items={[
            { icon: 'edit', title: 'Rename', onPress: () => onRename(opened) },
            {
              icon: 'delete-outline',
              color: 'error',
              title: 'Remove',
              detail: 'Its teams stay in the contest',
              onPress: () => attempt(() => askToRemoveDivision(opened)),
            },
          ]}
        />
      )}
    </View>
  );
}
