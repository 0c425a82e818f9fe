import { useNavigation } from '@react-navigation/native';

import { CONTEST_FILE_LIMIT } from '../contest/limits';
import { pickFile } from '../services/pickFile';
import { checkFile } from '../stores/files/importFile';
import { landOn } from './landOn';
import { useAttempt } from './useAttempt';

/** Picks a file, and imports a contest, takes in an exchange or previews a backup. */
export function useImportContest(): () => void {
  const navigation = useNavigation();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const bytes = await pickFile(CONTEST_FILE_LIMIT);
      if (bytes) landOn(navigation, await checkFile(bytes).open());
    });
}
