export { FiltersSheet } from './FiltersSheet';
export { NoAds } from './NoAds';
export { SaveSearch } from './SaveSearch';
