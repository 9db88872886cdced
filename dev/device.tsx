import {registerRootComponent} from 'expo';
import App from '../App';
import {createServices} from '../src/services/createServices';
import {createFakeBilling} from './services/createFakeBilling';

// The entry of a phone debug build, which the stores do not sell to.
const services = {...createServices(), billing: createFakeBilling()};

registerRootComponent(() => <App services={services} />);
