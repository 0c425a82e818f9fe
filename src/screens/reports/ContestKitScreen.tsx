import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useContest } from '../../hooks/useContest';
import { kitReport } from '../../reports/kit/kitReport';
import { reportSetting } from '../../stores/reports/reports';
import { noteKitPrinted } from '../../stores/teams/turnInNumbers';
import { DoubleBlindRow } from '../teams/DoubleBlindRow';
import { KitControls } from './kit/KitControls';
import { BlankSlipsNote, ReprintNote } from './kit/KitNotes';
import { useKitChoice } from './kit/useKitChoice';
import { ReportScreen } from './ReportScreen';

export function ContestKitScreen() {
  const contest = useContest();
  const offer = useKitChoice(contest);
  const [menuOpen, setMenuOpen] = useState(false);
  const { choice, items } = offer;
  const report = useMemo(() => kitReport(contest, reportSetting(), { ...choice, items }), [contest, choice, items]);
  if (items.length === 0) {
    return (
      <Screen title="Contest kit" help="kit">
        <EmptyState
          icon="print"
          title="Nothing to print yet"
          message="Add the teams and categories. The kit then has judges’ slips, box labels and your key of numbers to teams."
        />
      </Screen>
    );
  }
  const closeMenu = () => setMenuOpen(false);
  return (
    <ReportScreen title="Contest kit" help="kit" report={report} onSend={() => noteKitPrinted(choice.part, items)}>
      <KitControls offer={offer} paper={report.paper}>
        {!contest.finalized && <IconButton icon="more-horiz" label="Kit menu" onPress={() => setMenuOpen(true)} />}
      </KitControls>
      <ReprintNote contest={contest} offer={offer} />
      <BlankSlipsNote contest={contest} offer={offer} />
      {menuOpen && (
        <Sheet title="Contest kit" onClose={closeMenu}>
          <DoubleBlindRow contest={contest} onClose={closeMenu} />
        </Sheet>
      )}
    </ReportScreen>
  );
}
