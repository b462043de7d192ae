import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';
import type { MenuTriggerProps } from '../dev-platform';

/** On a phone, the menu opens from Expo's developer menu (shake the device). */
export function PhoneMenuTrigger({ setIsOpen }: MenuTriggerProps): null {
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Tabimikan dev menu', callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, [setIsOpen]);
  return null;
}
