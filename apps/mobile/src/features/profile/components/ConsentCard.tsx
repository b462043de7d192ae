import {
  AppText,
  Badge,
  Button,
  Card,
  Dialog,
  SectionHeader,
  SPACING,
  useToast,
} from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../platform/services.context';
import { withdrawConsent } from '../../../state/account/account.service';
import { useRuntime } from '../../../state/runtime.context';
import { useSetting } from '../../../state/settings/useSetting';
import { PRIVACY_STRINGS, PROFILE_STRINGS } from '../profile.strings';

const STRINGS = PRIVACY_STRINGS.consent;

export function ConsentCard(): ReactElement {
  const { aiProviderName } = useServices().operator;
  const runtime = useRuntime();
  const { showToast } = useToast();
  const hasConsented = useSetting('consentedProviderName') === aiProviderName;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const withdrawal = useMutation({
    mutationFn: () => withdrawConsent(runtime),
    onMutate: closeDialog,
    onSuccess: () => showToast({ message: STRINGS.done, tone: 'success' }),
  });

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={STRINGS.section}
        trailing={
          hasConsented ? (
            <Badge label={STRINGS.granted} tone="success" />
          ) : (
            <Badge label={STRINGS.notGranted} />
          )
        }
        style={styles.header}
      />
      <AppText color="textSecondary">
        {STRINGS.formatDescription(aiProviderName)}
        {!hasConsented && STRINGS.notGrantedNote}
      </AppText>
      {hasConsented && (
        <Button
          label={STRINGS.withdraw}
          variant="secondary"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        isOpen={isConfirming}
        onClose={closeDialog}
        title={STRINGS.title}
        message={STRINGS.message}
        actions={[
          { label: STRINGS.confirm, variant: 'danger', onPress: withdrawal.mutate },
          { label: PROFILE_STRINGS.cancel, variant: 'secondary', onPress: closeDialog },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { paddingTop: 0 },
});
