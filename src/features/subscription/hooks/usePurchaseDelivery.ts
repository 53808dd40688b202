export function usePurchaseDelivery(): void {}
