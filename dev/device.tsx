import {registerRootComponent} from 'expo';
import App from '../App';
import {createServices} from '../src/services/createServices';
import {connectToDevelopmentServer} from './services/connectToDevelopmentServer';
import {createFakeBilling} from './services/createFakeBilling';

connectToDevelopmentServer();

// The entry of a phone debug build, which the stores do not sell to.
const services = {...createServices(), billing: createFakeBilling()};

registerRootComponent(() => <App services={services} />);
