export {default} from './MedicineFields';
