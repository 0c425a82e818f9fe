import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { CONTEST_FILE_LIMIT } from '../contest/limits';
import type { StackRoutes } from '../routes/routes';
import { watchIncomingFiles } from '../services/incomingFiles';
import { type CheckedFile, checkFile } from '../stores/files/importFile';
import { confirm } from '../stores/prompts';
import { landOn } from './landOn';
import { useAttempt } from './useAttempt';

type HomeNavigation = NavigationProp<StackRoutes>;

/** A screen with unsaved input asks before it closes. If the user stays, this waits for their return. */
function returnHome(navigation: HomeNavigation): Promise<void> {
  return new Promise((resolve) => {
    if (navigation.isFocused()) return resolve();
    const stop = navigation.addListener('focus', () => {
      stop();
      resolve();
    });
    navigation.dispatch(StackActions.popToTop());
  });
}

/** Importing changes the open contest, so it happens only with no contest's screen left open. */
async function receive({ name, kind, open }: CheckedFile, navigation: HomeNavigation): Promise<void> {
  const question = {
    title: `Import ${name}?`,
    message: `Another app sent this ${kind}. It is imported once you are back on the contest list.`,
    confirmLabel: 'Import',
  };
  if (!navigation.isFocused() && !(await confirm(question))) return;
  await returnHome(navigation);
  landOn(navigation, await open());
}

/** Imports the files that other apps share or open. For the home screen, which is always mounted. */
export function useIncomingContests(): void {
  const navigation = useNavigation<HomeNavigation>();
  const attempt = useAttempt();
  useEffect(
    () =>
      watchIncomingFiles(CONTEST_FILE_LIMIT, (bytes) =>
        attempt(async () => receive(checkFile(await bytes), navigation)),
      ),
    [attempt, navigation],
  );
}
