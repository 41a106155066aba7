import sharp from 'sharp';
import type { CompanySlug } from '../content/companies.ts';

const LOGO_SIZE_PX = 384;

/** Shapes are drawn in a 100 × 100 box. Class `line` is stroked and class `soft` is translucent. */
type Logo = [backgroundColor: string, markColor: string, shapes: string];

function repeatAroundCenter(copyCount: number, shape: string): string {
  return Array.from(
    { length: copyCount },
    (_value, index) => `<g transform="rotate(${(360 / copyCount) * index} 50 50)">${shape}</g>`,
  ).join('');
}

// prettier-ignore
const logos: Record<CompanySlug, Logo> = {
  nordwell: ['#0b4fd6', '#ffffff', `${repeatAroundCenter(5, '<path d="M50 39C49 27 57 19 69 22C61 26 58 33 58 42Z"/>')}<circle cx="50" cy="50" r="6"/>`],
  brauwerk: ['#f2a516', '#3b1d05', '<path d="M50 18q9 10 0 21q-9-11 0-21M48 56Q30 54 30 36q18 2 18 20M52 56q18-2 18-20q-18 2-18 20M48 78Q30 76 30 58q18 2 18 20M52 78q18-2 18-20q-18 2-18 20"/>'],
  skarven: ['#10333d', '#5eead4', '<circle class="line" cx="50" cy="50" r="26"/><circle class="line soft" cx="50" cy="50" r="12"/>'],
  kestrelway: ['#ea580c', '#ffffff', '<path d="M18 30h36l28 20H46Z"/><path class="soft" d="M46 54h36L54 74H28Z"/>'],
  voltaro: ['#18181b', '#fde047', '<path d="M57 18L28 55h18l-4 27l30-39H53Z"/>'],
  aquaverne: ['#e0f5ff', '#0284c7', '<path d="M50 18C62 34 73 45 73 58a23 23 0 0 1-46 0c0-13 11-24 23-40"/><path d="M38 58a12 12 0 0 0 12 12" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round"/>'],
  ostraforge: ['#7f1d1d', '#fdba74', '<path d="M18 32h64q-4 16-22 18v10l10 12H32l10-12V50Q24 46 18 32"/>'],
  tidemark: ['#172554', '#ffffff', '<path d="M53 18l22 38H53Z"/><path class="soft" d="M47 30v26H28Z"/><path class="line" d="M24 71q6.5-7 13 0t13 0t13 0t13 0"/>'],
  lumora: ['#6d28d9', '#ffffff', '<path class="line" d="M20 51h13l9-22l15 43l9-21h14"/>'],
  greenfurrow: ['#166534', '#bef264', '<path d="M49 76Q22 72 22 42q27 4 27 34"/><path class="soft" d="M53 76q-4-44 26-52q6 40-26 52"/>'],
  cobaltfinch: ['#f5efe2', '#1e3a8a', '<path d="M20 42h48a24 24 0 0 1-48 8Z"/><circle cx="60" cy="39" r="12"/><path class="soft" d="M71 33l12 6l-12 6Z"/>'],
  muellerhoff: ['#334155', '#ffffff', '<path d="M22 74V26l28 26l28-26v48H65V56L50 70L35 56v18Z"/>'],
  solvenna: ['#0d9488', '#ffffff', '<path class="line" d="M50 22l24 14v28L50 78L26 64V36Z"/><circle class="soft" cx="50" cy="50" r="10"/>'],
  polderveld: ['#fefce8', '#15803d', repeatAroundCenter(4, '<path d="M52 48V20q18 4 14 28Z"/>')],
  thermavik: ['#e11d48', '#ffffff', '<path class="line" d="M33 26q-9 12 0 24t0 24M50 26q-9 12 0 24t0 24M67 26q-9 12 0 24t0 24"/>'],
  helvane: ['#ffffff', '#db2777', repeatAroundCenter(4, '<rect x="42" y="20" width="16" height="22" rx="8"/>')],
  granvik: ['#57534e', '#fafaf9', '<path d="M16 72l26-44l26 44Z"/><path class="soft" d="M48 72l18-30l18 30Z"/>'],
  brightpitch: ['#fb7185', '#4c0519', '<path d="M38 26l38 24l-38 24Z"/><rect class="soft" x="24" y="26" width="8" height="48" rx="4"/>'],
  valvetta: ['#b91c1c', '#ffffff', '<path d="M22 42l56 32V42L22 74Z"/><path class="line" d="M50 56V28M39 28h22"/>'],
  rheinlauf: ['#0e7490', '#ffffff', `${repeatAroundCenter(8, '<rect x="45" y="20" width="10" height="13" rx="2"/>')}<circle class="line" cx="50" cy="50" r="17"/>`],
  hansefilter: ['#dbeafe', '#1d4ed8', '<path class="line" d="M24 30h52M32 44h36M40 58h20M48 72h4"/>'],
  calorwerk: ['#431407', '#fb923c', '<path class="line" d="M24 28h40a11 11 0 0 1 0 22H36a11 11 0 0 0 0 22h40"/>'],
  tornero: ['#e2e8f0', '#0f172a', '<path d="M24 24h52v13H24Z"/><path class="soft" d="M42 41h16v6l-16 7ZM42 58l16-7v9l-16 7ZM42 71l16-7v6l-8 10Z"/>'],
  nordlys: ['#042f2e', '#fda4af', '<path d="M32 50q24-30 50 0q-26 30-50 0"/><path class="soft" d="M36 50L18 35v30Z"/>'],
  baltbridge: ['#1e40af', '#fcd34d', '<path class="line" d="M22 70a28 34 0 0 1 56 0M20 34h60M50 36v34"/>'],
  gaugeline: ['#052e16', '#4ade80', '<path class="line soft" d="M28 70a28 28 0 1 1 44 0"/><path class="line" d="M50 55l13-16"/><circle cx="50" cy="55" r="7"/>'],
  corrovent: ['#facc15', '#1c1917', '<path d="M50 20L25 29v22q2 20 25 30Z"/><path class="soft" d="M50 20l25 9v22q-2 20-25 30Z"/>'],
  sunmere: ['#fff7ed', '#f97316', `${repeatAroundCenter(12, '<rect x="48" y="18" width="4" height="11" rx="2"/>')}<circle cx="50" cy="50" r="15"/>`],
  cellwright: ['#65a30d', '#ffffff', '<rect x="23" y="52" width="14" height="24" rx="4"/><rect x="43" y="38" width="14" height="38" rx="4"/><rect class="soft" x="63" y="24" width="14" height="52" rx="4"/>'],
  cratewood: ['#92400e', '#fef3c7', '<path d="M50 20l26 14l-26 14l-26-14Z"/><path class="soft" d="M23 38l25 14v29L23 66ZM77 38L52 52v29l25-15Z"/>'],
  tracepoint: ['#064e3b', '#fcd34d', '<path class="line" d="M28 32h16l14 18h14M28 68h22"/><circle cx="28" cy="32" r="8"/><circle cx="72" cy="50" r="8"/><circle cx="52" cy="68" r="8"/>'],
  attestia: ['#eef2ff', '#4338ca', '<circle class="line soft" cx="50" cy="50" r="27"/><path class="line" d="M38 51l9 9l16-18"/>'],
  harborlight: ['#1c1917', '#e7c888', '<path d="M45 42h10l6 38H39Z"/><circle cx="50" cy="31" r="7"/><path class="soft" d="M60 31l22-9v18ZM40 31l-22-9v18Z"/>'],
  loomhaven: ['#86198f', '#f5d0fe', '<path class="line" d="M24 44l13-13l13 13l13-13l13 13"/><path class="line soft" d="M24 68l13-13l13 13l13-13l13 13"/>'],
  stonecourse: ['#d6d3d1', '#292524', '<path d="M22 60h26v14H22ZM52 60h26v14H52ZM37 26h26v14H37Z"/><path class="soft" d="M29 43h42v14H29Z"/>'],
  keelstone: ['#0f172a', '#93c5fd', '<path d="M48 20L24 50l24 30Z"/><path class="soft" d="M53 20l24 28H53ZM53 52h24L53 80Z"/>'],
  ardenholt: ['#4c0519', '#fde8d7', '<path d="M50 20l29 17H21ZM27 42h9v26h-9ZM45.5 42h9v26h-9ZM64 42h9v26h-9ZM21 72h58v6H21Z"/>'],
  wordspan: ['#06b6d4', '#ffffff', '<path d="M20 60V42a18 18 0 1 1 18 18Z"/><path class="soft" d="M80 76V58a18 18 0 1 0-18 18Z"/>'],
  purevault: ['#ecfeff', '#0e7490', '<path d="M50 18q4 28 32 32q-28 4-32 32q-4-28-32-32q28-4 32-32"/>'],
  dealrush: ['#a3e635', '#1a2e05', '<path class="line" d="M28 30l18 20l-18 20M54 30l18 20l-18 20"/>'],
};

export function renderLogo(slug: CompanySlug): Promise<Buffer> {
  const [backgroundColor, markColor, shapes] = logos[slug];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${LOGO_SIZE_PX}" height="${LOGO_SIZE_PX}" viewBox="0 0 100 100">
      <style>
        .line { fill: none; stroke: ${markColor}; stroke-width: 7; stroke-linecap: round; stroke-linejoin: round }
        .soft { opacity: 0.6 }
      </style>
      <rect width="100" height="100" fill="${backgroundColor}"/>
      <g fill="${markColor}">${shapes}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
