import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { SPACING } from '../../../theme/metrics';
import { FloatingCard } from './FloatingCard';
import { usePageLanguage } from './usePageLanguage';

/** Offers the voice of the page's language, once for each worksheet. */
export function LanguageOffer(): ReactElement | null {
  const { language, isAccepted, setIsAccepted } = usePageLanguage();
  if (!language || isAccepted !== undefined) {
    return null;
  }
  return (
    <FloatingCard
      icon={Languages}
      title={`This page looks like ${language.name}`}
      message="Choose the voice for this worksheet."
    >
      <View style={styles.buttons}>
        <ActionButton
          label="No thanks"
          variant="neutral"
          onPress={() => setIsAccepted(false)}
          style={styles.button}
        />
        <ActionButton
          label={`Read in ${language.name}`}
          onPress={() => setIsAccepted(true)}
          style={styles.button}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
