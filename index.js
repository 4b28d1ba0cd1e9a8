import {registerRootComponent} from 'expo';

import {createDeviceServices} from './src/device/device_services';
import {App} from './src/screens/App';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
