import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativeServices } from './src/services/nativeServices';

function PhoneApp() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
