import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { TeamDetails } from '../../contest/types';
import { isEmail } from '../../directory/details';
import { formatPhone } from '../../directory/phone';
import { useAttempt } from '../../hooks/useAttempt';
import { callPhone, writeEmail } from '../../services/contact';
import { deviceRegion } from '../../services/locale';

interface Detail {
  readonly icon: IconName;
  readonly label: string;
  readonly value: string;
  readonly action?: false | { readonly verb: string; readonly run: () => Promise<unknown> };
}

function DetailLine({ icon, label, value, action }: Detail) {
  const attempt = useAttempt();
  const layout = 'min-h-14 flex-row items-center gap-4 px-4 py-2';
  const content = (
    <>
      <Icon name={icon} color="muted" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="prose" selectable={!action}>
          {value}
        </Text>
      </View>
    </>
  );
  if (!action) return <View className={layout}>{content}</View>;
  return (
    <Touchable aria-label={`${action.verb} ${value}`} className={layout} onPress={() => attempt(action.run)}>
      {content}
      <Icon name="north-east" size={20} color="muted" />
    </Touchable>
  );
}

interface ContactCardProps {
  readonly team: TeamDetails;
  readonly whenBlank: string;
}

export function ContactCard({ team: { captainName, phone, email, address, notes }, whenBlank }: ContactCardProps) {
  const call = /\d/.test(phone) && { verb: 'Call', run: () => callPhone(phone) };
  const write = isEmail(email) && { verb: 'E-mail', run: () => writeEmail(email) };
  const details: Detail[] = [
    { icon: 'person', label: 'Captain', value: captainName },
    { icon: 'call', label: 'Phone', value: formatPhone(phone, deviceRegion), action: call },
    { icon: 'mail', label: 'E-mail', value: email, action: write },
    { icon: 'place', label: 'Address', value: address },
    { icon: 'notes', label: 'Notes', value: notes },
  ];
  const filled = details.filter(({ value }) => value !== '');
  if (filled.length === 0) return <Note>{whenBlank}</Note>;
  return (
    <View className="rounded-card border border-hairline bg-card py-2">
      {filled.map((detail) => (
        <DetailLine key={detail.label} {...detail} />
      ))}
    </View>
  );
}
