/** The tables that the web client loads at its start. */
export { about } from './about';
export { account } from './account';
export { common } from './common';
export { departures } from './departures';
export { errors } from './errors';
export { map } from './map';
export { openingHours } from './openingHours';
export { places } from './places';
export { planner } from './planner';
export { route } from './route';
export { tours } from './tours';
export { web } from './web';
export { webBrowsing } from './webBrowsing';
