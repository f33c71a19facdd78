import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { ports } from './src/native/ports';

const Root = () => <App ports={ports} />;

AppRegistry.registerComponent(name, () => Root);
