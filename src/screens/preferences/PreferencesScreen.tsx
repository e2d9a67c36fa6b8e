import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Speech from 'lucide-react-native/icons/speech';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { GroupedScreen } from '../../components/GroupedScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { formatByteCount } from '../../domain/formatting/formatByteCount';
import { useStores } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { AppearancePicker } from './AppearancePicker';
import { SpeechRateControl } from './SpeechRateControl';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>): ReactElement {
  const { backupStore, settingsStore } = useStores();
  const { settings, updateSettings } = useStore(settingsStore);
  const usage = useStore(backupStore, (state) => state.usage);

  useEffect(() => {
    void backupStore.getState().measureUsage();
  }, [backupStore]);

  return (
    <GroupedScreen title="Settings" onBack={navigation.goBack}>
      <ListGroup heading="Read aloud">
        <SpeechRateControl />
        <SwitchRow
          title="Read questions aloud"
          subtitle="Hear each question as you move to its blank"
          icon={Speech}
          value={settings.readQuestionsAloud}
          onValueChange={(readQuestionsAloud) => updateSettings({ readQuestionsAloud })}
        />
      </ListGroup>
      <ListGroup heading="Appearance">
        <AppearancePicker
          value={settings.appearance}
          onValueChange={(appearance) => updateSettings({ appearance })}
        />
      </ListGroup>
      <ListGroup heading="Export">
        <SwitchRow
          title="Include drawings"
          subtitle="The default for every PDF"
          icon={PenLine}
          value={settings.includeDrawingsDefault}
          onValueChange={(includeDrawingsDefault) => updateSettings({ includeDrawingsDefault })}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Storage and backup"
          value={usage ? formatByteCount(usage.totalByteCount) : undefined}
          icon={HardDrive}
          hasChevron
          onPress={() => navigation.navigate('StorageUsage')}
        />
        <ListRow
          title="Privacy"
          icon={ShieldCheck}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="About Sheetlark"
          icon={Info}
          hasChevron
          onPress={() => navigation.navigate('AppInfo')}
        />
      </ListGroup>
    </GroupedScreen>
  );
}
