import { InfoPage } from '../components/InfoPage';
import { useContent } from '../hooks/useDependencies';
import { formatMonth } from '../utils/dates';
import { formatCount } from '../utils/numbers';

export const ContentInfoScreen = ({ navigation }) => {
  const { version, verifiedMonth, terms, modules } = useContent();
  const facts = [
    {
      icon: 'scale-balance',
      title: 'A study aid, not legal advice',
      detail: 'Read the law or standard itself before you rely on it at work.',
    },
    {
      icon: 'calendar-check-outline',
      title: `As of ${formatMonth(verifiedMonth)}`,
      detail:
        'Rules change. A term with a threshold, deadline or status shows its date.',
    },
    {
      icon: 'text-box-check-outline',
      title: 'How it was made',
      detail:
        'Written by an AI model from public laws and standards, then checked in a separate AI pass.',
    },
    {
      icon: 'update',
      title: 'Updates keep your progress',
      detail: 'New and corrected terms arrive with app updates.',
    },
  ];
  return (
    <InfoPage
      title="Content"
      headline={`Version ${version}`}
      message={`${formatCount(terms.length, 'term')} in ${formatCount(modules.length, 'module')}`}
      facts={facts}
      onBack={navigation.goBack}
    />
  );
};
