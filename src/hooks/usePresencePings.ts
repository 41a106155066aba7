export function usePresencePings(): void {}
