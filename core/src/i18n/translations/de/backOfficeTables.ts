/** The tables that load with the back office. */
export { backOffice } from './backOffice';
export { gpxErrors } from './gpxErrors';
