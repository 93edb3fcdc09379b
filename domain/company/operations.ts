import {peopleOperations} from './peopleOperations';
import {settingsOperations} from './settingsOperations';

export const companyOperations = {...peopleOperations, ...settingsOperations};
