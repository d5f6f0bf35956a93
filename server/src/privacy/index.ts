export { filterDream, loadFilter } from './filterDream';
export { hasPlaceholder } from './placeholders';
export { visibleWords } from './visibleWords';
