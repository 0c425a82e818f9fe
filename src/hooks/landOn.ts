import type { NavigationProp } from '@react-navigation/native';

import type { StackRoutes } from '../routes/routes';
import type { Landing } from '../stores/files/importFile';

/** Goes to what follows an import. The hub lies beneath a contest's other screens, so that Back leads to it. */
export function landOn(navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>, landing: Landing | undefined): void {
  if (!landing) return;
  if (landing === 'RestoreBackup') return navigation.navigate(landing);
  navigation.navigate('Hub');
  if (landing === 'Conflicts') navigation.navigate(landing);
  else if (landing !== 'Hub') navigation.navigate('Exchange', landing);
}
