export * from './backOfficeTables';
export { downloads } from './downloads';
export { guidance } from './guidance';
export * from './webTables';
