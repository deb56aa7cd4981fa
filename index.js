import { AppRegistry, Appearance } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { App } from './App';
import { name as appName } from './app.json';
import { content } from './content';
import { createMmkvStorage } from './platform/mmkvStorage';
import { announce } from './platform/screenReader';
import { createSoundPlayer } from './platform/soundPlayer';
import { systemClock } from './platform/systemClock';

const dependencies = {
  storage: createMmkvStorage(),
  soundPlayer: createSoundPlayer(),
  clock: systemClock,
  LinearGradient,
  content,
  announce,
  setNativeColorScheme: Appearance.setColorScheme,
};

const PhoneApp = () => <App {...dependencies} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
