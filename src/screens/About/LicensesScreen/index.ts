export {default} from './LicensesScreen';
