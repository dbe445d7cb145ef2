import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { ExportDataRow } from '../../components/export-data-row/ExportDataRow';
import { LinkRow } from '../../components/link-row/LinkRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import type { ScreenProps } from '../../navigation/routes';

const SECTIONS = [
  {
    title: 'In your account',
    text: "Your email, an account id, and the gear, kits, shoots, notes, flags and verification photos that you add. They are linked to your account and kept on Kitcall's server, so that your devices stay in step. A photo that you replace or delete stays on the server for 30 days.",
  },
  {
    title: 'Codes and passwords',
    text: 'Lockbox codes are encrypted on this phone and on the server, which holds the key in order to sync them. Your password is stored only as a hash.',
  },
  {
    title: 'On this phone',
    text: 'Gear descriptions and serial numbers are read on this phone. Android reads text through Google Play services, which can send Google its own diagnostics. Kitcall never asks for your location or contacts.',
  },
  {
    title: 'Google and Apple',
    text: "If you connect Google Calendar, the server reads your upcoming events and can't change them. Only the events you import are saved. If you sign in with Apple, Kitcall gets an id and the email you choose to share.",
  },
  {
    title: 'Export and delete',
    text: 'Deleting your account removes your records and all photos at once, and ends the Google and Apple connections. The server keeps only a hash of each sign-in, linked to no one, to tell your other devices to erase their copy.',
  },
];

export const PrivacyScreen = ({ navigation }: ScreenProps<'Privacy'>) => (
  <Screen title="Privacy">
    <ScrollContent className="gap-2">
      <Viewfinder className="gap-1 p-5">
        <AppText variant="heading">No ads. No tracking.</AppText>
        <AppText tone="muted">
          Your data is never sold. Kitcall uses no advertising id and no analytics.
        </AppText>
      </Viewfinder>
      {SECTIONS.map(({ title, text }) => (
        <View key={title} className="gap-2">
          <SectionTitle title={title} />
          <AppText variant="prose">{text}</AppText>
        </View>
      ))}
      <View>
        <ExportDataRow />
        <LinkRow icon={Trash} title="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </View>
    </ScrollContent>
  </Screen>
);
