import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

interface PageIntroductionProps {
  image: ReactNode;
  title: string;
  message: string;
}

/** The centred summary at the top of a settings page. */
export function PageIntroduction({ image, title, message }: PageIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      {image}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryLabel" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm },
  text: { maxWidth: 340, textAlign: 'center' },
});
