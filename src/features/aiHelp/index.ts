export { IngredientCleanup } from './components/IngredientCleanup';
