import { useState } from 'react';
import { Image, View } from 'react-native';

import { reasonOf } from '../../base/refusal';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldFrame } from '../../components/Field';
import { leads } from '../../contest/crew/crew';
import { withLogo } from '../../contest/logo';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';
import { pickLogo } from '../../stores/reports/logo';
import { PALETTES } from '../../theme/palette';

function lockOn(contest: Contest): string | undefined {
  if (contest.finalized) return 'This contest is final. Reopen it from Results to change the logo.';
  return leads(contest) ? undefined : 'Only the lead phone can change the logo.';
}

export function LogoField({ contest }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const [error, setError] = useState<string>();
  const { logo } = contest;
  const lock = lockOn(contest);
  const store = (next: string | undefined) => {
    setError(undefined);
    attempt(() => editContest((current) => (current.id === contest.id ? withLogo(current, next) : current)));
  };
  // It is never shown as busy, since some browsers do not tell when their picker is cancelled.
  const choose = () =>
    void pickLogo().then(
      (picked) => picked && store(picked),
      (failure: unknown) => setError(reasonOf(failure)),
    );
  return (
    <FieldFrame
      label="Logo"
      error={error}
      hint={lock ?? 'It heads the Winners report and the picture.'}
      className="gap-2"
    >
      {logo && (
        <View className="rounded-input border border-hairline p-2" style={{ backgroundColor: PALETTES.light.ground }}>
          <Image alt="The contest’s logo" source={{ uri: logo }} resizeMode="contain" className="h-20 w-full" />
        </View>
      )}
      {!lock && (
        <ButtonRow>
          <Button tone="tonal" label={logo ? 'Change logo' : 'Add a logo'} className="grow" onPress={choose} />
          {logo && <Button tone="tonal" label="Remove logo" className="grow" onPress={() => store(undefined)} />}
        </ButtonRow>
      )}
    </FieldFrame>
  );
}
