export { counted, standingText } from '../rules/standingWording';
