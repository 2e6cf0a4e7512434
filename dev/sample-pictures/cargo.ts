import { createPhotoSvg, deriveInteger, MONOSPACE_FONT, repeatMarkup, selectItem } from './svg';

export const CARGO_SUBJECTS = ['container', 'pallets', 'seal'] as const;
type CargoSubject = (typeof CARGO_SUBJECTS)[number];

const PAINT_COLORS = ['#1f5c99', '#9c3a28', '#23705a', '#c9661c', '#4f6272'] as const;
const CARDBOARD_COLORS = ['#c99a62', '#bf8f58', '#d2a670', '#b98850'] as const;

function drawLockingBar(x: number, handleY: number): string {
  return `<rect x="${x + 5}" y="186" width="8" height="452" opacity="0.25"/>
    <rect x="${x}" y="180" width="8" height="462" fill="url(#steel)"/>
    ${repeatMarkup(4, index => `<rect x="${x - 8}" y="${180 + index * 149}" width="24" height="15" rx="3" fill="#aab1b7" stroke="#59616866"/>`)}
    <path d="M${x + 4} ${handleY + 4}h52" stroke="#0004" stroke-width="8" stroke-linecap="round"/>
    <path d="M${x + 2} ${handleY}h52" stroke="#c8ced3" stroke-width="8" stroke-linecap="round"/>
    <rect x="${x + 32}" y="${handleY - 10}" width="11" height="20" rx="2" fill="#868e95"/>`;
}

function drawStackedContainer(x: number, y: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="210" height="92" fill="${color}" stroke="#0005" stroke-width="3"/>
    <path d="M${x} ${y + 46}h210" stroke="#0003" stroke-width="76" stroke-dasharray="4 7"/>`;
}

function drawContainerDoors(seed: number): string {
  const paintColor = selectItem(seed, PAINT_COLORS);
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="${selectItem(seed, ['#74aede', '#a5b8c9', '#8bbfe0'])}"/>
      <stop offset="0.6" stop-color="#eef1ec"/>
    </linearGradient>
    <rect width="600" height="800" fill="url(#sky)"/>
    <g fill="#fff" opacity="0.7" filter="url(#blur)" transform="translate(${deriveInteger(seed, 60, 420)} 76)">
      <ellipse rx="96" ry="16"/><ellipse cx="30" cy="-14" rx="52" ry="18"/><ellipse cx="170" cy="38" rx="70" ry="9"/>
    </g>
    <g transform="rotate(${deriveInteger(seed, -2, 2)} 300 400)">
      ${repeatMarkup(9, index => drawStackedContainer((index % 3) * 216 - 24, 310 + Math.floor(index / 3) * 95, selectItem(seed + index + 1, PAINT_COLORS)))}
      <rect x="-40" y="308" width="680" height="290" fill="#dfe8ee" opacity="0.4"/>
      <rect x="-40" y="592" width="680" height="250" fill="#8f918e"/>
      <path d="M52 592L-50 800M548 592L650 800" stroke="#e3be3f" stroke-width="9"/>
      <ellipse cx="310" cy="752" rx="262" ry="30" opacity="0.55" filter="url(#blur)"/>
      ${[96, 148, 406, 458].map(x => `<rect x="${x}" y="640" width="46" height="116" rx="14" fill="#1b1d20"/><path d="M${x + 15} 660v92m16 0v-92" stroke="#34373c" stroke-width="3"/>`).join('')}
      <path d="M190 700h220M226 660v60M374 660v60" stroke="#25282c" stroke-width="16"/>
      <rect x="78" y="648" width="444" height="36" fill="#2e3237"/>
      <path d="M176 722h248" stroke="#f1f1ec" stroke-width="13"/>
      <path d="M176 722h248" stroke="#c62f2a" stroke-width="13" stroke-dasharray="27.5"/>
      <path d="M94 667h36M470 667h36" stroke="#c62f2a" stroke-width="15"/>
      <path d="M134 667h20M446 667h20" stroke="#f0a02c" stroke-width="15"/>
      <rect x="252" y="656" width="96" height="22" rx="3" fill="#f2c92f"/>
      <text x="300" y="673" font-size="15" font-weight="700" text-anchor="middle">51R-${deriveInteger(seed, 100, 399)}.${deriveInteger(seed, 10, 99)}</text>
      <rect x="80" y="168" width="440" height="482" fill="${paintColor}"/>
      <rect x="89" y="177" width="422" height="464" fill="none" stroke="#0003" stroke-width="18"/>
      ${repeatMarkup(10, index => `<g transform="translate(${108 + (index % 2) * 202} ${208 + Math.floor(index / 2) * 86})"><rect width="182" height="58" opacity="0.1"/><rect width="182" height="6" opacity="0.25"/><rect y="54" width="182" height="4" fill="#fff" opacity="0.22"/></g>`)}
      <path d="M99 187h402v444h-402zM300 187v444" fill="none" stroke="#15181b" stroke-width="4"/>
      ${repeatMarkup(8, index => `<rect x="${86 + (index % 2) * 396}" y="${226 + Math.floor(index / 2) * 118}" width="32" height="14" rx="3" fill="${paintColor}" stroke="#0007" stroke-width="2"/>`)}
      ${repeatMarkup(16, index => `<ellipse cx="${deriveInteger(seed + index, 92, 508)}" cy="${deriveInteger(seed + index, 440, 630)}" rx="${deriveInteger(seed + index, 1, 4)}" ry="${deriveInteger(seed + index, 2, 14)}" fill="#4d2a14" opacity="0.28"/>`)}
      ${drawLockingBar(138, 512)}${drawLockingBar(236, 540)}${drawLockingBar(320, 540)}${drawLockingBar(452, 512)}
      <g fill="#f4f4ef" font-weight="700">
        <text x="336" y="235" font-size="14">SGLU ${deriveInteger(seed, 200000, 899999)} ${seed % 10}</text>
        <text x="336" y="254" font-size="14">45G1</text>
        <g font-size="10.5"><text x="336" y="314">GROSS 32.500 KG</text><text x="336" y="328">TARE 3.840 KG</text><text x="336" y="342">NET 28.660 KG</text></g>
        <text x="192" y="252" font-size="34" font-style="italic" text-anchor="middle">SGL</text>
      </g>
      <path d="M192 298l24 42h-48z" fill="#f2c92f" stroke="#15181b" stroke-width="3" stroke-linejoin="round"/>
      <text x="192" y="335" font-size="24" font-weight="700" text-anchor="middle">!</text>
    </g>`;
}

function drawCarton(x: number, y: number, seed: number): string {
  const color = selectItem(deriveInteger(seed, 0, 11), CARDBOARD_COLORS);
  return `<g transform="translate(${x + deriveInteger(seed, -2, 2)} ${y})">
      <rect width="76" height="68" rx="2" fill="${color}" stroke="#5f4324" stroke-width="1.2"/>
      <rect x="31" width="14" height="22" fill="#ecd5a4" opacity="0.8"/>
      <rect x="40" y="38" width="29" height="22" fill="#f7f6f0"/>
      <path d="M43 47h23" stroke="#222" stroke-width="11" stroke-dasharray="1 1 2 1 1 2"/>
      <path d="M43 56h16M12 56v-12m-3 4l3-4 3 4M21 56v-12m-3 4l3-4 3 4M8 59h17" fill="none" stroke="#3d2c18" stroke-width="1.4"/>
    </g>`;
}

/** Draws a loaded pallet whose deck has its front left corner at the origin. */
function drawPallet(rowCount: number, seed: number): string {
  const height = rowCount * 68;
  return `<ellipse cx="130" cy="34" rx="146" ry="16" opacity="0.5" filter="url(#blur)"/>
    <path d="M228 0l26-24v-${height}l-26 24z" fill="#8a6337"/>
    <path d="M0 -${height}l26-24h228l-26 24z" fill="#e0bc8a"/>
    ${repeatMarkup(rowCount * 3, index => drawCarton((index % 3) * 76, -68 * (1 + Math.floor(index / 3)), seed + index))}
    ${repeatMarkup(rowCount - 1, index => `<path d="M0 -${index * 68 + 14}l228-34v-26l-228 40z" fill="#fff" opacity="0.13"/>`)}
    <path d="M58 0v-${height}l26-24M170 0v-${height}l26-24" fill="none" stroke="#1f7a55" stroke-width="4"/>
    <path d="M232 0l24-24v34l-24 26z" fill="#7c6240"/>
    <rect x="-4" width="236" height="36" fill="#d3b482" stroke="#7c6240"/>
    <path d="M24 19h76M128 19h76" stroke="#2a2219" stroke-width="19"/>`;
}

function drawPallets(seed: number): string {
  return `<g transform="rotate(${deriveInteger(seed, -2, 2)} 300 400)">
      <rect x="-40" y="-40" width="680" height="600" fill="#4a535c"/>
      <g transform="scale(0.62)">
        ${repeatMarkup(48, index => (deriveInteger(seed + index, 0, 5) === 0 ? '' : drawCarton((index % 12) * 82, 138 + Math.floor(index / 12) * 194, seed + index)))}
      </g>
      ${repeatMarkup(4, index => `<rect x="-40" y="${128 + index * 120}" width="680" height="12" fill="#e0762b"/>`)}
      ${repeatMarkup(5, index => `<rect x="${index * 152 - 8}" y="-40" width="12" height="590" fill="#285d9c"/>`)}
      <rect x="-40" y="-40" width="680" height="590" fill="#cfd8df" opacity="0.32"/>
      <rect x="-40" y="540" width="680" height="300" fill="${selectItem(seed, ['#a4a8a6', '#7f9c8d'])}"/>
      <path d="M-40 566h680M-40 772h680" stroke="#e8c33c" stroke-width="9"/>
      <g transform="translate(38 664)">${drawPallet(deriveInteger(seed, 5, 6), seed)}</g>
      <g transform="translate(314 690)">${drawPallet(deriveInteger(seed, 3, 5), seed + 40)}</g>
    </g>`;
}

function drawSeal(seed: number): string {
  const sealColor = selectItem(seed, ['#f5c921', '#f3f1e8', '#ffb02e']);
  return `<rect width="600" height="800" fill="${selectItem(seed, PAINT_COLORS)}"/>
    <g transform="rotate(${deriveInteger(seed, -5, 5)} 300 400)">
      ${repeatMarkup(3, index => `<g transform="translate(-60 ${index * 330 - 50})"><rect width="720" height="190" opacity="0.1"/><rect width="720" height="22" opacity="0.22"/><rect y="176" width="720" height="14" fill="#fff" opacity="0.18"/></g>`)}
      ${repeatMarkup(30, index => `<ellipse cx="${deriveInteger(seed + index, 0, 600)}" cy="${deriveInteger(seed + index, 0, 800)}" rx="${deriveInteger(seed + index, 1, 9)}" ry="${deriveInteger(seed + index, 1, 4)}" fill="#42230f" opacity="0.3"/>`)}
      <g opacity="0.45" filter="url(#blur)">
        <rect x="122" y="-40" width="56" height="880"/><rect x="130" y="306" width="450" height="56"/>
        <rect x="296" y="230" width="136" height="190"/><rect x="326" y="400" width="88" height="240" rx="20"/>
      </g>
      <rect x="100" y="-40" width="56" height="880" fill="url(#steel)"/>
      <rect x="120" y="284" width="446" height="54" rx="24" fill="#b4bbc1" stroke="#6f777e" stroke-width="3"/>
      <path d="M180 293h362" stroke="#eef1f3" stroke-width="5" stroke-linecap="round"/>
      <rect x="84" y="256" width="88" height="110" rx="14" fill="url(#steel)" stroke="#596168" stroke-width="2"/>
      <rect x="282" y="206" width="136" height="196" rx="20" fill="#98a0a7" stroke="#596168" stroke-width="3"/>
      ${repeatMarkup(4, index => `<circle cx="${304 + (index % 2) * 92}" cy="${228 + Math.floor(index / 2) * 152}" r="10" fill="url(#steel)" stroke="#4a5157" stroke-width="2"/>`)}
      <rect x="339" y="270" width="22" height="160" fill="url(#steel)" stroke="#4a5157"/>
      <rect x="306" y="304" width="88" height="26" rx="6" fill="url(#steel)" stroke="#4a5157" stroke-width="2"/>
      <g fill="${sealColor}" stroke="#0004" stroke-width="2">
        <rect x="322" y="246" width="56" height="54" rx="16"/><rect x="306" y="396" width="88" height="228" rx="20"/>
      </g>
      <path d="M316 418v184" stroke="#fff" stroke-width="6" stroke-linecap="round" opacity="0.55"/>
      <g transform="translate(350 510) rotate(-90)" text-anchor="middle" font-weight="700" fill="#1b1d20">
        <text y="-9" font-size="17" letter-spacing="3">SGL SEAL</text>
        <text y="25" font-size="33" font-family="${MONOSPACE_FONT}">VN${deriveInteger(seed, 1000000, 9999999)}</text>
      </g>
    </g>`;
}

const SCENE_RENDERERS = { container: drawContainerDoors, pallets: drawPallets, seal: drawSeal };

/** `seed` is a non-negative integer; equal arguments give equal pictures. */
export function createCargoSvg(subject: CargoSubject, seed: number): string {
  return createPhotoSvg(SCENE_RENDERERS[subject](seed));
}
