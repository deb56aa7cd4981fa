import { InfoPage } from '../components/InfoPage';

const FACTS = [
  {
    icon: 'account-off-outline',
    title: 'Nothing is collected',
    detail: 'There is no account, no advertising and no tracking.',
  },
  {
    icon: 'wifi-off',
    title: 'Never online',
    detail: 'Lexleaf makes no connections and asks for no permissions.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'No cloud copy',
    detail:
      'Your progress is left out of backups. If you delete the app or change phones, you start again.',
  },
  {
    icon: 'delete-outline',
    title: 'Yours to erase',
    detail: 'Resetting in Settings removes it all.',
  },
];

export const PrivacyScreen = ({ navigation }) => (
  <InfoPage
    title="Privacy"
    headline="Only on this phone"
    message="Your streak, XP and progress live here and nowhere else."
    facts={FACTS}
    onBack={navigation.goBack}
  />
);
