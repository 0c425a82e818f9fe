/** @jsxImportSource preact */
import type { Contest } from '../../contest/types';
import { nameInResults } from '../../scoring/placingWording';
import { heightOf, widthOf } from '../layout/measure';
import { layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';

const KEY = { numberWidth: 80, size: 13 };

export const organizersKey = (contest: Contest, setting: ReportSetting): Report =>
  layOut(contest, setting, {
    kind: 'Organizer’s key',
    showsResults: false,
    style: `${TABLE_STYLE}\n.list td { font-size: ${KEY.size}px }`,
    sections: (area) => {
      const highest = String(contest.teams.at(-1)?.turnInNumber ?? '');
      const numberWidth = Math.max(KEY.numberWidth, Math.ceil(widthOf(highest, KEY.size)) + KEY.size);
      const rows = contest.teams.map(({ id, turnInNumber }) => {
        const name = nameInResults(contest, id);
        const draw = () => (
          <>
            <td>
              <b>{turnInNumber}</b>
            </td>
            <td>{name}</td>
          </>
        );
        return { height: heightOf(name, KEY.size, area.width - numberWidth) + 9, draw };
      });
      const columns = [{ label: 'Number', width: numberWidth }, { label: 'Team' }];
      const subtitle = 'Private. Keep this page from the judges and the teams.';
      return [tableSection({ title: 'Turn-in numbers', subtitle, columns, rows }, area)];
    },
  });
