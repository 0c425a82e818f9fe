import { AppState } from 'react-native';

import { ifRoom, type Mishap, type Outcome } from '../../db/problems';
import { repository } from '../../services/deviceRepository';
import { askToKeepStorage, storageIsBlocked } from '../../services/deviceStorage';
import { refreshContestList, useContestList } from '../contests/contestList';
import { eraseExpired } from '../contests/recentlyDeleted';
import { inform } from '../prompts';

const TICK_MS = 200;

const OUTCOMES: Record<Outcome, string> = {
  restored: 'was damaged on this device and has been restored from its second copy. Check your latest changes.',
  shortened: 'was damaged, and its latest changes could not be read. They are set aside. Check for missing work.',
  damaged: 'is damaged and could not be restored. What remains of it is kept, and nothing else is affected.',
  lost: 'is missing from this device. Every contest keeps its own teams. Import a backup or a team list to bring it back.',
  newer: 'was stored by a newer version of the app and has been left untouched. Update the app to use it.',
  notCopied: "is saved, but its second copy could not be written. Free some of this device's storage.",
};

const SUBJECTS = {
  directory: 'The team directory',
  settings: 'A setting or saved rule set',
  ruleSet: 'A saved rule set',
};

const describe = ({ subject, outcome }: Mishap): string =>
  `${typeof subject === 'string' ? SUBJECTS[subject] : subject.contestName} ${OUTCOMES[outcome]}`;

function announce(findings: readonly Mishap[]): void {
  refreshContestList();
  const allRestored = findings.every(({ outcome }) => outcome === 'restored');
  void inform(allRestored ? 'Data restored' : 'A problem with stored data', findings.map(describe).join('\n\n'));
}

/**
 * Runs storage's background work for as long as the app does, and returns a way to stop it. The check for
 * damage takes one contest a tick, newest first, so that the launch waits for none of them.
 */
export function watchStorage(): () => void {
  const chores = [
    repository.readDirectory,
    repository.fillReserve,
    ...useContestList.getState().contests.map(({ id }) => repository.checkContest.bind(null, id)),
  ];

  function tick(): void {
    chores.shift()?.();
    const findings = repository.upkeep();
    if (findings.length > 0) announce(findings);
  }

  ifRoom(eraseExpired);
  askToKeepStorage();
  if (storageIsBlocked) {
    void inform(
      'Nothing can be saved',
      'This browser is blocking storage. Allow site data for this page, then reload.',
    );
  }
  const timer = setInterval(tick, TICK_MS);
  // Timers stop in the background.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') ifRoom(eraseExpired);
    tick();
  });
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
