import { useNavigation } from '@react-navigation/native';

import { readContestFile } from '../contest/file/read';
import { CONTEST_FILE_LIMIT } from '../contest/limits';
import { pickFile } from '../services/pickFile';
import { importContest } from '../stores/importContest';
import { useAttempt } from './useAttempt';

/** Picks a contest file, imports it and opens its hub. */
export function useImportContest(): () => void {
  const navigation = useNavigation();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const bytes = await pickFile(CONTEST_FILE_LIMIT);
      if (bytes && (await importContest(readContestFile(bytes)))) navigation.navigate('Hub');
    });
}
