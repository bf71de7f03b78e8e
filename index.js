import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { listenInBackground } from './src/api/device/notifications';

listenInBackground();
AppRegistry.registerComponent(name, () => App);
