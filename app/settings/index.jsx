export { default } from './[section]';
