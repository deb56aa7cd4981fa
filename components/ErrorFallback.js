import { CENTERED } from '../theme/layout';
import { MascotMessage } from './MascotMessage';
import { PillButton } from './PillButton';
import { ContentScroll, PlainScreen, ScreenFooter } from './ScreenLayout';

export const ErrorFallback = ({ onRestart }) => (
  <PlainScreen>
    <ContentScroll contentStyle={CENTERED}>
      <MascotMessage
        pose="thinking"
        title="Something went wrong"
        message="Your saved progress has not been changed. Restart to carry on."
      />
    </ContentScroll>
    <ScreenFooter>
      <PillButton label="Restart" onPress={onRestart} />
    </ScreenFooter>
  </PlainScreen>
);
