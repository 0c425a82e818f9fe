import { usePreventRemoveContext } from '@react-navigation/native';
import { useEffect } from 'react';

import { useFormIsOpen } from '../stores/device/tabs';

/** Notes whether any form would ask before it closed. For the home screen, which is always mounted. */
export function useOpenForms(): void {
  const { preventedRoutes } = usePreventRemoveContext();
  // Score entry asks too, but its values outlive it.
  const isOpen = Object.entries(preventedRoutes).some(
    ([key, { preventRemove }]) => preventRemove && !key.startsWith('Keying'),
  );
  useEffect(() => useFormIsOpen.setState(isOpen), [isOpen]);
}
