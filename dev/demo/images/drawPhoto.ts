import { memoize } from 'es-toolkit';
import sharp from 'sharp';

const DEFINITIONS = `
  <pattern id="tiles" width="100" height="50" patternUnits="userSpaceOnUse">
    <rect width="100" height="50" fill="#b9c7cb"/><rect x="2" y="2" width="96" height="46" rx="3" fill="#dde8ea"/>
  </pattern>
  <pattern id="carpet" width="8" height="8" patternUnits="userSpaceOnUse">
    <rect width="8" height="8" fill="#8d97a3"/><path d="M0 2h4M4 6h4" stroke="#7b8591" stroke-width="2"/>
  </pattern>
  <linearGradient id="chrome">
    <stop stop-color="#78838b"/><stop offset=".4" stop-color="#f4f7f8"/><stop offset="1" stop-color="#8b969d"/>
  </linearGradient>
  <linearGradient id="glass" x2="1" y2="1">
    <stop stop-color="#6f98b0"/><stop offset="1" stop-color="#2c485d"/>
  </linearGradient>
  <radialGradient id="vignette" r=".75">
    <stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".32"/>
  </radialGradient>`;

const SCENES = {
  leakingTap: `
    <rect width="800" height="350" fill="url(#tiles)"/><rect y="350" width="800" height="250" fill="#4d5459"/>
    <ellipse cx="400" cy="475" rx="270" ry="95" fill="#fbfcfc"/><ellipse cx="400" cy="480" rx="232" ry="72" fill="#dfe6e9"/>
    <ellipse cx="420" cy="505" rx="130" ry="34" fill="#a9d3e8"/><ellipse cx="440" cy="505" rx="48" ry="12" fill="none" stroke="#fff" stroke-width="3"/>
    <path d="M320 380V220a60 60 0 0 1 120 0v30" fill="none" stroke="url(#chrome)" stroke-width="36"/>
    <rect x="290" y="335" width="60" height="55" rx="10" fill="url(#chrome)"/><rect x="222" y="340" width="76" height="16" rx="8" fill="url(#chrome)"/>
    <g fill="#5db4e0"><path d="M440 268q22 36 0 40q-22-4 0-40M440 345q18 30 0 34q-18-4 0-34M440 425q16 26 0 30q-16-4 0-30"/>
      <path d="M290 385q-90-22-170 5t-50 50t75-12t145-43" opacity=".6"/></g>`,
  crackedGlass: `
    <rect width="800" height="600" fill="#d9d4ca"/><rect x="110" width="580" height="560" fill="#33383c"/>
    <rect x="135" width="530" height="535" fill="url(#glass)"/><path d="M250 0h120L135 400V200zM420 0h40L150 535h-15v-45z" fill="#fff" opacity=".12"/>
    <path d="M500 380l-70-60-40-95-70-50M500 380l30-110-12-80 40-90M500 380l90-40 75 8M500 380l70 80 20 75M500 380l-40 85-65 70M500 380l-120 15-95-25M465 350l48-18 35 27-16 58-50 3-34-33z"
      fill="none" stroke="#f1f8fb" stroke-width="3" stroke-linejoin="round"/>`,
  emptyShelf: `
    <rect width="800" height="600" fill="#e6e0d4"/><path d="M60 250h680v26H60zM60 500h680v26H60z" opacity=".1"/>
    <path d="M40 0h26v600H40zM734 0h26v600h-26zM40 228h720v24H40zM40 478h720v24H40z" fill="#b08a5a"/>
    <rect x="110" y="108" width="74" height="120" rx="16" fill="#3f8fc9"/><path d="M132 108V72h56v18h-26v18z" fill="#f5f5f5"/>
    <rect x="210" y="128" width="84" height="100" rx="12" fill="#e9c53c"/><rect x="236" y="108" width="32" height="22" rx="4" fill="#c8442f"/>
    <path d="M122 150h50v44h-50zM224 160h56v40h-56z" fill="#fff" opacity=".85"/>
    <path d="M380 350l30-26h210l30 26z" fill="#7d5c36"/><path d="M380 350h270v128H380z" fill="#c9a06a"/>
    <path d="M380 350l-70-44 36-20 64 38zM650 350l62-52-38-14-54 40z" fill="#dab683"/><rect x="455" y="390" width="120" height="48" rx="4" fill="#f8f4ec"/>`,
  carpetStain: `
    <rect width="800" height="600" fill="url(#carpet)"/><rect width="800" height="90" fill="#e8e4dc"/><rect y="90" width="800" height="34" fill="#fafafa"/>
    <path d="M250 330q20-85 140-70t150 20t60 95t-130 75t-150-10t-70-110" fill="#5b3a1e" opacity=".62"/>
    <g fill="#472a12" opacity=".5"><ellipse cx="410" cy="355" rx="105" ry="55"/><circle cx="640" cy="440" r="17"/><circle cx="590" cy="485" r="10"/><circle cx="235" cy="440" r="12"/></g>
    <g transform="rotate(22 220 270)"><path d="M120 238l150-16v96l-150-16z" fill="#f7f4ee"/><path d="M165 233l60-6v86l-60-6z" fill="#b98a55"/>
      <ellipse cx="270" cy="270" rx="16" ry="48" fill="#4a2c14" stroke="#fff" stroke-width="6"/></g>`,
};

export type PhotoScene = keyof typeof SCENES;

/** Resolves to a JPEG. */
export const drawPhoto = memoize((scene: PhotoScene): Promise<Buffer> => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">
      <defs>${DEFINITIONS}</defs>${SCENES[scene]}<rect width="800" height="600" fill="url(#vignette)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
});
