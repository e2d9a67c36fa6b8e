import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { GroupedScreen } from '../../components/GroupedScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme/paletteContext';
import { PageIntroduction } from './PageIntroduction';

const PLATFORM_STATEMENTS = Platform.select({
  android: {
    deviceBackup: "Android's own backup is turned off for Sheetlark. Use Back up in Settings to keep a copy.",
    metricsBlock: 'To stop this, Sheetlark has no permission to use the internet.',
  },
  default: {
    deviceBackup:
      'If you back up this device to iCloud or a computer, that backup includes your worksheets and answers.',
    metricsBlock: "To stop this, Sheetlark tells iOS to refuse its connections to Google's service.",
  },
});

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const palette = usePalette();
  return (
    <GroupedScreen title="Privacy" onBack={navigation.goBack}>
      <PageIntroduction
        image={
          <ShieldCheck
            size={56}
            strokeWidth={1.5}
            color={palette.successLabel}
            fill={palette.successSurface}
          />
        }
        title="Your work stays on this device"
        message="Sheetlark has no account, no adverts and no server. We collect nothing about you."
      />
      <ListGroup heading="What Sheetlark uses">
        <ListRow
          icon={Camera}
          title="Camera"
          subtitle="Only while you take a photo of a page. The microphone is never used."
        />
        <ListRow
          icon={Images}
          title="Photos and files"
          subtitle="Only the ones you choose or share with Sheetlark."
        />
        <ListRow
          icon={Volume2}
          title="Your device's voices"
          subtitle="Text you listen to goes to the speech engine on this device. Sheetlark never picks a voice that is marked as needing the internet."
        />
      </ListGroup>
      <ListGroup heading="When work leaves this device">
        <ListRow
          icon={Share}
          title="You share a PDF"
          subtitle="It goes only to the app or person you choose."
        />
        <ListRow
          icon={Archive}
          title="You make a backup file"
          subtitle="It holds all your worksheets and has no password, so keep it somewhere safe."
        />
        <ListRow icon={Cloud} title="Device backups" subtitle={PLATFORM_STATEMENTS.deviceBackup} />
      </ListGroup>
      <ListGroup heading="Text recognition">
        <ListRow
          icon={ScanText}
          title="Pages are read on this device"
          subtitle="Sheetlark uses Google ML Kit, which works offline. Google says that it sends neither your pages nor their text."
        />
        <ListRow
          icon={WifiOff}
          title="ML Kit's usage figures"
          subtitle={`ML Kit would normally send Google the device model, system and app versions, an installation identifier, image sizes, timings and error codes. ${PLATFORM_STATEMENTS.metricsBlock} We have not yet confirmed on a device that the block works.`}
        />
      </ListGroup>
    </GroupedScreen>
  );
}
