import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { describeAssignment } from '../../contest/crew/assignments';
import { leadName, leads, otherPhones, phoneOf } from '../../contest/crew/crew';
import type { CrewPhone } from '../../contest/crew/types';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { exportContest } from '../../stores/files/exportContest';
import { askToTakeLead, checkCanAddHelper, lastHeard } from '../../stores/phones/crew';
import { FinalNote } from '../hub/FinalNote';

function PhoneRow({ contest, phone }: { readonly contest: Contest; readonly phone: CrewPhone }) {
  const navigation = useNavigation();
  const phoneId = phone.id;
  const isOwn = phoneId === contest.phoneId;
  const details = [phoneId === contest.crew?.leadId && 'Leads', describeAssignment(contest, phone)].filter(Boolean);
  const edit = () => navigation.navigate('Phone', { phoneId });
  return (
    <Row
      icon={isOwn ? 'smartphone' : 'sync-alt'}
      title={phone.name}
      detail={[details.join(' · '), !isOwn && lastHeard(contest, phoneId)].filter(Boolean).join('\n')}
      onPress={isOwn ? undefined : () => navigation.navigate('Exchange', { phoneId })}
      action={
        leads(contest) && !contest.finalized && <IconButton icon="edit" label={`Edit ${phone.name}`} onPress={edit} />
      }
    />
  );
}

export function PhonesScreen() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const others = otherPhones(contest);
  const own = contest.phoneId === undefined ? undefined : phoneOf(contest, contest.phoneId);
  const addHelper = () => attempt(() => checkCanAddHelper(contest)) && navigation.navigate('Phone');
  const footer = leads(contest) ? (
    !contest.finalized && <Button icon="add" label="Add a helper" onPress={addHelper} />
  ) : (
    <Button label="Take the lead" onPress={() => attempt(askToTakeLead)} />
  );
  return (
    <Screen title="Helpers" help="phones" footer={footer}>
      {contest.finalized && <FinalNote />}
      {!leads(contest) && (
        <Note>{`${leadName(contest)} leads this contest, and alone changes its setup and makes rulings.`}</Note>
      )}
      {others.length === 0 ? (
        <EmptyState
          icon="devices"
          title="Score on two or more phones"
          message="Split the tables to halve the wait, or key everything twice and be verified with the last slip. It needs no signal."
        />
      ) : (
        <Section title="Tap a phone to exchange with it">
          {others.map((phone) => (
            <PhoneRow key={phone.id} contest={contest} phone={phone} />
          ))}
        </Section>
      )}
      {own && others.length > 0 && (
        <Section title="This phone">
          <PhoneRow contest={contest} phone={own} />
          {leads(contest) && (
            <Row
              icon="share"
              title="Share contest"
              detail="Keep its file on another device. If this phone dies, that file and the helpers’ cards rebuild the contest."
              onPress={() => attempt(() => exportContest(contest))}
            />
          )}
        </Section>
      )}
      <Button
        tone="plain"
        icon="qr-code-scanner"
        label="Scan another phone’s code"
        onPress={() => navigation.navigate('Exchange')}
      />
    </Screen>
  );
}
