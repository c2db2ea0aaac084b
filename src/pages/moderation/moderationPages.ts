// One download for both screens.
export { CasePage } from './case/CasePage';
export { ModerationPage } from './ModerationPage';
