// The polyfills must be evaluated before the modules that use them.
import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/platform/native/createNativeServices';

// babel.config.js inlines the variable.
const services = createNativeServices(process.env.SURIMONO_API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
