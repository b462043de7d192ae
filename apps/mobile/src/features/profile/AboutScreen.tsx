import { APP_ICON } from '@tabimikan/art';
import { AppText, Callout, ListRow, RADIUS, SPACING } from '@tabimikan/ui';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { useServices } from '../../platform/services.context';
import { ContactRow } from './components/ContactRow';
import { DetailPage } from './components/DetailPage';
import { DocumentRow } from './components/DocumentRow';
import { RowGroup } from './components/RowGroup';
import { ABOUT_STRINGS, PROFILE_STRINGS } from './profile.strings';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { operator } = useServices();
  const version = Constants.expoConfig?.version;

  return (
    <DetailPage title={PROFILE_STRINGS.about} onBack={navigation.goBack}>
      <View style={styles.hero}>
        <Image aria-hidden source={APP_ICON} style={styles.icon} />
        <AppText variant="title">{ABOUT_STRINGS.appName}</AppText>
        <AppText color="textSecondary" align="center">
          {ABOUT_STRINGS.tagline}
        </AppText>
        {version !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {ABOUT_STRINGS.formatVersion(version)}
          </AppText>
        )}
      </View>
      <Callout icon={SparkleIcon} title={ABOUT_STRINGS.aiTitle} message={ABOUT_STRINGS.aiMessage} />
      <RowGroup>
        <ContactRow />
        <DocumentRow documentId="terms" />
        <DocumentRow documentId="privacy" />
        <ListRow
          title={ABOUT_STRINGS.licenses}
          icon={CodeIcon}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <AppText variant="label" color="textTertiary" align="center">
        {ABOUT_STRINGS.formatOperator(operator.name)}
      </AppText>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.lg },
  icon: { borderRadius: RADIUS.card, height: 96, marginBottom: SPACING.md, width: 96 },
});
