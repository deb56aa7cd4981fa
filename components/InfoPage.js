import { InfoRow } from './IconRow';
import { MascotMessage } from './MascotMessage';
import { BarScreen, BottomInset, ContentScroll } from './ScreenLayout';
import { RowCard } from './SurfaceCard';
import { TopBar } from './TopBar';

/** A page of explanations. Each of `facts` is { icon, title, detail }. */
export const InfoPage = ({ title, headline, message, facts, onBack }) => (
  <BarScreen>
    <TopBar title={title} onBack={onBack} />
    <ContentScroll>
      <MascotMessage title={headline} message={message} />
      <RowCard>
        {facts.map(fact => (
          <InfoRow key={fact.title} {...fact} />
        ))}
      </RowCard>
      <BottomInset />
    </ContentScroll>
  </BarScreen>
);
