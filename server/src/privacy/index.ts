export { filterDream } from './filterDream';
export { loadFilter } from './loadFilter';
export { hasPlaceholder } from './placeholders';
export { visibleWords } from './visibleWords';
