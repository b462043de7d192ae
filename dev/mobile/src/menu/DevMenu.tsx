import { Button, Screen, SPACING } from '@tabimikan/ui';
import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DevPlatform } from '../dev-platform';
import { DevMenuOptions, type DevMenuOptionsProps } from './DevMenuOptions';

type DevMenuProps = DevMenuOptionsProps & Pick<DevPlatform, 'MenuTrigger'>;

export function DevMenu({ MenuTrigger, onLaunch, ...optionsProps }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();

  return (
    <>
      <MenuTrigger setIsOpen={setIsOpen} />
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Screen style={{ paddingBottom: insets.bottom, paddingTop: insets.top }}>
          <ScrollView contentContainerStyle={styles.content}>
            <DevMenuOptions
              {...optionsProps}
              onLaunch={(galleryState) => {
                setIsOpen(false);
                onLaunch(galleryState);
              }}
            />
          </ScrollView>
          <Button label="Close dev menu" onPress={() => setIsOpen(false)} style={styles.close} />
        </Screen>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: SPACING.gutter },
  close: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
