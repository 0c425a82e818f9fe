import { Linking } from 'react-native';

import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useAttempt } from '../../hooks/useAttempt';
import { billing } from '../../services/billing/deviceBilling';
import { legalLinks } from '../../services/legalLinks';

const LINKS = [
  // Offered without a subscription too, since one that is on hold for a failed payment is mended there.
  ...(billing.manage ? [{ title: 'Manage subscription', open: billing.manage }] : []),
  ...legalLinks.map(({ title, url }) => ({ title, open: () => Linking.openURL(url) })),
];

export function PaywallLinks() {
  const attempt = useAttempt();
  if (LINKS.length === 0) return null;
  return (
    <Panel className="px-0 py-2">
      {LINKS.map(({ title, open }) => (
        <Row
          key={title}
          flat
          title={title}
          trailing={<Icon name="north-east" size={20} color="muted" />}
          onPress={() => attempt(open)}
        />
      ))}
    </Panel>
  );
}
