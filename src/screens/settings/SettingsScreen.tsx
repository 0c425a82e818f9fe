import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { type Option, Segmented } from '../../components/Segmented';
import { ToggleRow } from '../../components/ToggleRow';
import { useAttempt } from '../../hooks/useAttempt';
import { changeSettings, type Settings, useSettings } from '../../stores/device/settings';
import { useSubscription } from '../../stores/device/subscription';
import { backUpEverything } from '../../stores/files/backup/backUp';
import { JobDialog } from '../reports/JobDialog';
import { describeSubscription } from '../subscription/subscriptionWording';
import { DefaultRuleSetRow } from './DefaultRuleSetRow';

const DIRECTIONS: Option<Settings['wheelDirection']>[] = [
  { value: 'clockwise', label: 'Clockwise' },
  { value: 'counterclockwise', label: 'Counterclockwise' },
];

const THEMES: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const settings = useSettings();
  const subscription = useSubscription();
  const bind = <Name extends keyof Settings>(name: Name) => ({
    value: settings[name],
    onChange: (value: Settings[Name]) => attempt(() => changeSettings({ [name]: value })),
  });
  return (
    <Screen title="Settings" help="settings">
      <Section title="Wheel direction">
        <Segmented label="Wheel direction" options={DIRECTIONS} {...bind('wheelDirection')} />
      </Section>
      <Section title="Score entry">
        <ToggleRow icon="vibration" title="Haptics" detail="A tick for each step" {...bind('haptics')} />
        <ToggleRow icon="format-size" title="Large digits" detail="On the wheel and cards" {...bind('largeDigits')} />
      </Section>
      <Section title="Theme">
        <Segmented label="Theme" options={THEMES} {...bind('theme')} />
      </Section>
      <Section title="Contests">
        <DefaultRuleSetRow onChange={bind('defaultRuleSetId').onChange} />
        <Row
          icon="devices"
          title="Join as a helper"
          detail="Key cards for another phone’s contest"
          onPress={() => navigation.navigate('Join')}
        />
        <Row
          icon="workspace-premium"
          title="Subscription"
          detail={describeSubscription(subscription)}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Section>
      <Section title="Backup">
        <Row
          icon="save-alt"
          title="Back up everything"
          detail="One file with your contests, teams and their contact details, rule sets and settings. Import restores it."
          onPress={() => attempt(backUpEverything)}
        />
      </Section>
      <JobDialog />
    </Screen>
  );
}
