export function usePendingScan(): void {}
