export { MapStage } from './MapStage';
export { SortableList } from './SortableList';
