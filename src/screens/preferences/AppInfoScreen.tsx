import { FlashList } from '@shopify/flash-list';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { GroupedCell, GroupedCellHeading } from '../../components/GroupedCell';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalLayer } from '../../components/ModalLayer';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { type LicenseNotice, listLicenseNotices } from './licenses/licenseNotices';
import { PageIntroduction } from './PageIntroduction';

function AppSummary(): ReactElement {
  return (
    <View style={[styles.column, styles.summary]}>
      <PageIntroduction
        image={<AppMark size={88} />}
        title="Sheetlark"
        message="Listen to any worksheet, fill it in and hand it in."
      />
      <ListGroup>
        <ListRow title="Version" value={Constants.expoConfig?.version} />
      </ListGroup>
      <GroupedCellHeading text="Licences" />
    </View>
  );
}

function LicenseSheet({ notice, onClose }: { notice: LicenseNotice; onClose: () => void }): ReactElement {
  return (
    <ModalLayer onClose={onClose}>
      <Sheet title={notice.name} onClose={onClose}>
        {notice.paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="caption" selectable>
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </ModalLayer>
  );
}

export function AppInfoScreen({ navigation }: ScreenProps<'AppInfo'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [notices] = useState(listLicenseNotices);
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  return (
    <View style={styles.screen}>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        renderItem={({ item: notice, index }) => (
          <View style={styles.column}>
            <GroupedCell rowIndex={index} rowCount={notices.length}>
              <ListRow
                title={notice.name}
                subtitle={notice.license}
                hasChevron
                onPress={() => setSelectedNotice(notice)}
              />
            </GroupedCell>
          </View>
        )}
        ListHeaderComponent={AppSummary}
        contentContainerStyle={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom + SPACING.md,
        }}
      />
      {selectedNotice && <LicenseSheet notice={selectedNotice} onClose={() => setSelectedNotice(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: SPACING.md },
  summary: { gap: SPACING.lg, paddingTop: SPACING.md },
});
