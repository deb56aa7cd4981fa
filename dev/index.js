import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../App';
import { content } from '../content';
import { DeveloperPanel } from './DeveloperPanel';
import { createBrowserDependencies } from './browserDependencies';
import { simulateFontScale } from './largeText';

const dependencies = { ...createBrowserDependencies(), content };
const appRoot = createRoot(document.getElementById('root'));
let launchCount = 0;

const launchApp = () => {
  launchCount += 1;
  appRoot.render(<App key={launchCount} {...dependencies} />);
};

// The body is the phone's screen, so the panel is its sibling.
const panelElement = document.createElement('aside');
document.documentElement.append(panelElement);
createRoot(panelElement).render(
  <DeveloperPanel dependencies={dependencies} onRelaunch={launchApp} />,
);

// In the frame, the app sizes itself to the body instead of the window.
Object.assign(Dimensions.get('window'), {
  width: document.body.clientWidth,
  height: document.body.clientHeight,
});

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) {
  simulateFontScale(Number(fontScale));
}

launchApp();
