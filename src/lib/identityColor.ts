import { IDENTITY_COLORS } from '@/constants/theme';

/** Returns the stable color of a company or user, from the last digits of its UUID. */
export function getIdentityColor(id: string): string {
  return IDENTITY_COLORS[parseInt(id.slice(-6), 16) % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}
