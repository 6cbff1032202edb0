export { default } from '../buses/BusSheet.js';
