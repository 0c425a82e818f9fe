import type { View } from 'react-native';

import type { Contest } from '../../contest/types';
import { type Report, titleOf } from '../../reports/layout/report';
import { winnersReport } from '../../reports/winners/winnersReport';
import { pngOf } from '../../services/pictures';
import { shareFile } from '../../services/shareFile';
import { fileName } from '../../text/fileName';
import { runJob } from '../job';
import { reportSetting } from './reports';
import { winnersChoices } from './winnersChoices';

export const chosenWinnersReport = (contest: Contest): Report =>
  winnersReport(contest, reportSetting(), winnersChoices(contest.id));

export async function sharePicture(contest: Contest, subject: string, picture: View): Promise<void> {
  const contents = await runJob('Making the picture', () => pngOf(picture));
  if (contents) await shareFile({ name: fileName(titleOf(contest, subject), '.png'), type: 'png', contents });
}
