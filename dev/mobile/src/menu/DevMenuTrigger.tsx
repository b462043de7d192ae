import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';

/** On a phone, the menu opens from Expo's developer menu (shake the device). */
export function DevMenuTrigger({ setIsOpen }: { setIsOpen(isOpen: boolean): void }): null {
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Tabimikan dev menu', callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, [setIsOpen]);
  return null;
}
