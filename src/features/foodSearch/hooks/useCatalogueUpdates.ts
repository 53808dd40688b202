export function useCatalogueUpdates(): void {}
