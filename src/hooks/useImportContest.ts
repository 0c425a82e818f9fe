import { useNavigation } from '@react-navigation/native';

import { readContestFile } from '../contest/file/read';
import { CONTEST_FILE_LIMIT } from '../contest/limits';
import { pickFile } from '../services/pickFile';
import { commit } from '../stores/commit';
import { openContest } from '../stores/contests';
import { useAttempt } from './useAttempt';

export function useImportContest(): () => void {
  const navigation = useNavigation();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const bytes = await pickFile(CONTEST_FILE_LIMIT);
      if (!bytes) return;
      const contest = readContestFile(bytes);
      commit({ contest: { before: null, after: contest } });
      openContest(contest.id);
      navigation.navigate('Hub');
    });
}
