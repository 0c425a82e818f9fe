import type { MenuItem } from '../../components/MenuSheet';
import { mailingAddresses } from '../../directory/details';
import { type ExportedTeam, writeTeamList } from '../../directory/teamList/write';
import { useAttempt } from '../../hooks/useAttempt';
import { copyText } from '../../services/contact';
import { deviceRegion } from '../../services/locale';
import { shareFile } from '../../services/shareFile';
import { notify } from '../../stores/prompts';
import { fileName } from '../../text/fileName';
import { countOf } from '../../text/wording';

/** The menu items that take teams out of the app. `title` names the file. */
export function useMailingItems(teams: readonly ExportedTeam[], title: string): MenuItem[] {
  const attempt = useAttempt();
  const addresses = mailingAddresses(teams);
  const addressCount = countOf(addresses.length, 'address', 'addresses');

  const exportCsv = () =>
    shareFile({ name: fileName(title, '.csv'), type: 'csv', contents: writeTeamList(teams, deviceRegion) });

  async function copyAddresses() {
    await copyText(addresses.join(', '));
    notify({ message: `Copied ${addressCount}` });
  }

  return [
    {
      icon: 'ios-share',
      title: 'Export CSV',
      detail: countOf(teams.length, 'team'),
      disabled: teams.length === 0,
      onPress: () => attempt(exportCsv),
    },
    {
      icon: 'content-copy',
      title: 'Copy e-mail addresses',
      detail: addressCount,
      disabled: addresses.length === 0,
      onPress: () => attempt(copyAddresses),
    },
  ];
}
