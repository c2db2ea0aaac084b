// One line for each language, under its ISO 639-1 code.
export { de } from './de';
export { en } from './en';
