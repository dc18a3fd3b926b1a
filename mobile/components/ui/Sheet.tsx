export { SheetModal as Sheet } from './SheetModal';
